import { serveTasks } from '../platform/processes/serve-tasks';

serveTasks(import.meta.url, () => import('./read-file'));
