export const backup = {
  fileLabel: 'Levelbook backup',
  copySuffix: '(restored)',
  contents: {
    measurements: 'Measurements',
    mediaItems: 'Photos, notes and marks',
    calibrations: 'Calibrations',
    size: 'Size',
  },
  create: {
    action: 'Back up project',
    title: 'Back up',
    explanation:
      'One zip file holds the whole project. Keep it somewhere other than this phone. Anyone who has the file can read it.',
    unreadable_one: '{{count}} damaged record is left out.',
    unreadable_other: '{{count}} damaged records are left out.',
    share: 'Share backup',
    progress: 'Writing the backup',
    failed: 'No backup was made',
  },
  restore: {
    action: 'Restore from a backup',
    title: 'Restore',
    emptyTitle: 'Restore a project',
    emptyMessage:
      'Choose a zip file that Levelbook made with “Back up project”. Nothing on this phone is overwritten.',
    choose: 'Choose backup file',
    chooseAnother: 'Choose another file',
    explanation:
      'Calibrations are restored as history. Calibrate again before you measure with this phone.',
    duplicateTitle: 'This project is already on this phone',
    duplicateMessage: 'It stays as it is. You can restore the backup beside it, as a copy.',
    confirm: 'Restore project',
    confirmCopy: 'Restore as a copy',
    progress: 'Checking and restoring',
    failed: 'Nothing was restored',
    done: 'Restored “{{name}}”',
  },
  problems: {
    foreign: 'This file is not a Levelbook backup.',
    truncated: 'This file is incomplete. Download or copy it again.',
    altered: 'This backup is damaged, or was changed after it was made.',
    newerFormat: 'This backup was made by a newer version of Levelbook. Update the app first.',
    unexpectedEntry: 'This backup holds a file that does not belong to its project.',
    insufficientStorage: 'There is not enough free storage. Free some space and try again.',
    tooLarge: 'This project is larger than the 4 GB that one backup can hold.',
    inProgress: 'Stop the measurement first.',
  },
} as const;
