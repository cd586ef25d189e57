import { createPermission, type System } from './system';

type Request = {
  identifier: string;
  content: { title: string; body: string };
  trigger: { channelId: string } | null;
};
type Handler = { handleNotification(): Promise<{ shouldShowList: boolean }> };

/** The local half of expo-notifications. It has no call that would reach a push service. */
export function createNotifications(system: System) {
  const permission = createPermission(system);
  const shown = new Map<string, Request['content']>();
  const channels = new Set<string | undefined>();
  let handler: Handler | undefined;

  const library = {
    AndroidImportance: { DEFAULT: 5 },
    AndroidNotificationVisibility: { PUBLIC: 1 },
    getPermissionsAsync: permission.get,
    requestPermissionsAsync: permission.request,
    setNotificationHandler: (next: Handler) => void (handler = next),
    setNotificationChannelAsync: async (id: string) => void channels.add(id),
    dismissNotificationAsync: async (id: string) => void shown.delete(id),
    async scheduleNotificationAsync({ identifier, content: { title, body }, trigger }: Request) {
      if (system.android && !channels.has(trigger?.channelId)) throw new Error('No such channel');
      if (permission.state.status !== 'granted') {
        if (system.android) return;
        throw new Error('Notifications are not allowed for this application');
      }
      const listed = !system.inFront() || (await handler?.handleNotification())?.shouldShowList;
      if (listed) shown.set(identifier, { title, body });
    },
  };

  return { library, shown, permission: permission.state };
}
