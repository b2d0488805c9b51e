import { firstRelease } from './0001-first-release';

/** Migration N brings the database to `user_version` N. Add to the end; never edit a released one. */
export const MIGRATIONS: readonly (readonly string[])[] = [firstRelease];
