import type { Screens } from '../screen';

export const settings: Screens = {
  settings: { as: 'admin', path: '/settings' },
  members: { as: 'admin', path: '/settings/members' },
  'member-edit': { as: 'admin', path: '/settings/members', prepare: ({ press }) => press('Ana Silva') },
  departments: { as: 'admin', path: '/settings/departments' },
  'department-edit': { as: 'admin', path: '/settings/departments', prepare: ({ press }) => press('Engineering') },
  projects: { as: 'admin', path: '/settings/projects' },
  'project-edit': { as: 'admin', path: '/settings/projects', prepare: ({ press }) => press('Shenzhen Metro sensors') },
};
