import { serveTasks } from './serve-tasks';

serveTasks(import.meta.url, () => import('./parsing-tasks'));
