import ListCard from '~components/Common/ListCard';
import OfflineHint from '~components/Common/OfflineHint';
import Section from '~components/Common/Section';
import SwitchRow from '~components/Common/SwitchRow';
import Content from '~components/Layout/Content';
import Screen from '~components/Layout/Screen';
import {useIsOnline} from '~context/ConnectionContext';
import {useUser} from '~context/SessionContext';
import {useMailSettings, useUpdateMailSettings} from '~hooks/useNotifications';
import {CATEGORIES} from './categories';

/** One mail switch per notification category of the user's role. */
const NotificationSettingsScreen = () => {
  const {role, email} = useUser();
  const isOnline = useIsOnline();
  const update = useUpdateMailSettings();
  const descriptionKey =
    role === 'provider' ? 'description' : 'requesterDescription';
  const pendingChanges = update.isPending ? update.variables : {};
  return (
    <Screen title="Notification settings">
      <Content query={useMailSettings()}>
        {settings => (
          <Section
            title="Send me an e-mail for"
            description={`E-mail goes to ${email}. Everything also appears behind the bell.`}>
            <ListCard>
              {Object.entries(CATEGORIES)
                .filter(([, category]) => category[descriptionKey])
                .map(([name, category]) => (
                  <SwitchRow
                    key={name}
                    label={category.label}
                    description={category[descriptionKey]}
                    value={pendingChanges[name] ?? settings[name]}
                    isDisabled={!isOnline}
                    onChange={isEnabled => update.submit({[name]: isEnabled})}
                  />
                ))}
            </ListCard>
            <OfflineHint />
          </Section>
        )}
      </Content>
    </Screen>
  );
};

export default NotificationSettingsScreen;
