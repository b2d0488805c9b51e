import { exportApp } from '../dev/browser/host/export';

void exportApp();
