# From the repository's root: docker build -f deploy/Dockerfile .
FROM node:22-slim
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000
WORKDIR /srv

COPY package.json package-lock.json .npmrc ./
COPY contract/package.json contract/
COPY server/package.json server/
RUN npm ci --workspace server --omit dev --ignore-scripts && npm cache clean --force

COPY contract/src contract/src
COPY server/src server/src

USER node
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
# Without npm in between, so that SIGTERM reaches the server.
CMD ["node", "--import", "tsx", "server/src/index.ts"]
