import {useLinkTo} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {
  getMailSettings,
  listNotifications,
  markNotificationsRead,
  updateMailSettings,
} from '~api/notifications';
import {useToast} from '~context/ToastContext';
import {getSubjectPath} from '~domain/subjects';
import {useApiMutation} from './useApiMutation';
import {createListOptions, useApiQuery, useListQuery} from './useApiQuery';

const MAIL_SETTINGS_KEY = ['account', 'mailSettings'];

export const useNotifications = () =>
  useListQuery(createListOptions(['notifications'], listNotifications));

export const useMarkNotificationsRead = () =>
  useApiMutation(markNotificationsRead, ['notifications']);

/** Returns a function that opens a notification's subject and marks it as read. Offline it stays unread. */
export function useOpenNotification() {
  const linkTo = useLinkTo();
  const markRead = useMarkNotificationsRead();
  return ({id, subject, isRead}) => {
    if (!isRead) {
      markRead.submit({id}, {onError: () => true});
    }
    linkTo(`/app${getSubjectPath(subject)}`);
  };
}

/** Returns a function that shows the newest unread notification as a toast, unless the result of the user's own action is showing. */
export function useNotificationToast() {
  const showToast = useToast();
  const openNotification = useOpenNotification();
  return async () => {
    const {
      items: [newest],
    } = await listNotifications({limit: 1});
    if (newest && !newest.isRead) {
      const toast = {
        tone: 'info',
        message: newest.title,
        action: {label: 'View', onPress: () => openNotification(newest)},
      };
      showToast(current =>
        current && current.tone !== 'info' ? current : toast,
      );
    }
  };
}

export const useMailSettings = () =>
  useApiQuery({queryKey: MAIL_SETTINGS_KEY, queryFn: getMailSettings});

export function useUpdateMailSettings() {
  const queryClient = useQueryClient();
  return useApiMutation(async changes =>
    queryClient.setQueryData(
      MAIL_SETTINGS_KEY,
      await updateMailSettings(changes),
    ),
  );
}
