export const projects = {
  newProject: 'New project',
  editProject: 'Edit project',
  search: 'Search name or client',
  measurementCount_one: '{{count, number}} measurement',
  measurementCount_other: '{{count, number}} measurements',
  empty: {
    title: 'No projects yet',
    message: 'A project keeps one site’s measurements, photos and notes together for its report.',
  },
  noMatch: {
    title: 'No matching projects',
    message: 'No name, client or site contains “{{searchText}}”.',
    showAll: 'Show all projects',
  },
  unreadable: {
    title_one: '{{count, number}} record cannot be read',
    title_other: '{{count, number}} records cannot be read',
    message_one: 'It is damaged or from a newer version of Levelbook, and has been left as it is.',
    message_other:
      'They are damaged or from a newer version of Levelbook, and have been left as they are.',
  },
  form: {
    name: 'Name',
    client: 'Client',
    siteText: 'Site address',
    notes: 'Notes',
    optional: 'Optional',
    create: 'Create project',
    limitReached: 'The free plan keeps {{maxCount}} projects. Delete one, or get Premium.',
  },
  detail: {
    newMeasurement: 'New measurement',
    exportProject: 'Export project',
    exportMeasurement: 'Export measurement',
    emptyTitle: 'No measurements yet',
    emptyMessage: 'Each measurement is kept here with its levels, photos and notes.',
    running: 'Measuring',
    paused: 'Paused',
    interrupted: 'Interrupted',
    overload: 'Overload',
  },
  deleteProject: {
    action: 'Delete project',
    title: 'Delete “{{name}}”?',
    message_zero: 'This cannot be undone.',
    message_one: 'Its measurement, photos and notes are deleted too. This cannot be undone.',
    message_other:
      'Its {{count, number}} measurements, with their photos and notes, are deleted too. This cannot be undone.',
  },
  deleteMeasurement: {
    action: 'Delete measurement',
    title: 'Delete “{{name}}”?',
    message: 'Its levels, photos and notes are deleted too. This cannot be undone.',
  },
} as const;
