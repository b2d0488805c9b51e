import type { Permission } from '@/ports/permission';
import type { Controls, PermissionName } from './controls';

/** Like a phone, it prompts only while the question is unanswered. */
export function createFakePermission(controls: Controls, name: PermissionName): Permission {
  const check = async () => controls.get().permissions[name];
  return {
    check,
    request() {
      const { permissions, answers, prompts } = controls.get();
      if (permissions[name] === 'unasked') {
        controls.set({
          permissions: { [name]: answers[name] },
          prompts: { [name]: prompts[name] + 1 },
        });
      }
      return check();
    },
  };
}
