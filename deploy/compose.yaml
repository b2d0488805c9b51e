name: skin-diary

services:
  api:
    build:
      context: ..
      dockerfile: deploy/Dockerfile
    env_file: .env
    environment:
      DATABASE_URL: postgres://skin_diary@database/skin_diary
      PGPASSWORD: ${POSTGRES_PASSWORD:?Set it in deploy/.env}
    # For a proxy on this host, which adds TLS.
    ports:
      - 127.0.0.1:3000:3000
    depends_on:
      database:
        condition: service_healthy
    extra_hosts:
      - host.docker.internal:host-gateway
    read_only: true
    tmpfs:
      - /tmp
    cap_drop:
      - ALL
    restart: unless-stopped
    stop_grace_period: 15s

  database:
    image: postgres:15
    environment:
      POSTGRES_USER: skin_diary
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set it in deploy/.env}
    volumes:
      - counters:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username skin_diary
      interval: 5s
      retries: 12
    restart: unless-stopped

# Fixed, so that TRUSTED_PROXIES can name the gateway that a proxy on the host comes through.
networks:
  default:
    ipam:
      config:
        - subnet: 172.28.5.0/24
          gateway: 172.28.5.1

volumes:
  counters:
