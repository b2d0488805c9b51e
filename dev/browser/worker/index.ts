import { expose, proxy } from 'comlink';
import { files } from './files';
import { claim, sql } from './sql';

const storageWorker = { claim, sql: proxy(sql), files: proxy(files) };
export type StorageWorker = typeof storageWorker;

expose(storageWorker);
