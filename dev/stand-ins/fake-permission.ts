import type { PermissionSource, PermissionStatus } from '@/services';

export interface FakePermission {
  status: PermissionStatus;
  /** The user's answer to the system dialog, which appears only while status is undetermined. */
  dialogResult: 'granted' | 'denied';
  dialogCount: number;
}

export interface FakePermissionSource extends PermissionSource {
  permission: FakePermission;
}

export function createFakePermissionSource(): FakePermissionSource {
  const permission: FakePermission = { status: 'granted', dialogResult: 'granted', dialogCount: 0 };
  return {
    permission,
    getPermission: async () => permission.status,
    async requestPermission() {
      if (permission.status === 'undetermined') {
        permission.dialogCount++;
        permission.status = permission.dialogResult;
      }
      return permission.status;
    },
  };
}
