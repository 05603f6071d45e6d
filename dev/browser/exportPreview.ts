import { runExpo } from '../scripts/expoCli';

void runExpo(['export', 'dev', '--platform', 'web']);
