import { getConnInfo } from '@hono/node-server/conninfo';
import type { MiddlewareHandler } from 'hono';

import { ApiError } from '../api-error';
import type { DailyAllowance } from '../services/limit.service';
import { clientAddress, type AddressRange } from './clientAddress';

const BEARER_UUID = /^bearer +([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/;

interface Options {
  allowance: DailyAllowance;
  /** Routes with the same name share their allowances. */
  name: string;
  perInstall: number;
  perAddress: number;
  trustedProxies: AddressRange[];
}

/** Requires an install token, and counts the call against it and against the client's address. */
export function limitCaller(options: Options): MiddlewareHandler {
  const { allowance, name, perInstall, perAddress, trustedProxies } = options;
  const spendForAddress = allowance(perAddress);
  const spendForInstall = allowance(perInstall);

  return async (c, next) => {
    const token = c.req.header('authorization')?.toLowerCase().match(BEARER_UUID)?.[1];
    if (!token) throw new ApiError('unauthorised');

    const peer = getConnInfo(c).remote.address;
    if (!peer) throw new ApiError('timeout', { reason: 'client left' });
    const address = clientAddress(peer, c.req.header('x-forwarded-for'), trustedProxies);

    // The address goes first, so that minting tokens can't fill the table.
    await spendForAddress(`${name} address ${address}`);
    await spendForInstall(`${name} install ${token}`);
    await next();
  };
}
