import type { Permission } from './permission';

export interface Position {
  lat: number;
  lon: number;
}

export interface Location {
  permission: Permission;
  /** A coarse fix. It may never settle: the caller sets the deadline. */
  position(): Promise<Position>;
}
