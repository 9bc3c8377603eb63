import type { Profile } from '@allergy-forecast/core';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/metrics';
import { useNotificationSwitch } from '@/hooks/use-notification-switch';
import { CaveatPanel } from '../Caveat';
import { MomentField } from '../MomentField';
import { RowPanel, Spread } from '../Panel';
import { SwitchRow } from '../SwitchRow';
import { ThemedText } from '../ThemedText';
import { SystemSettingsButton } from './SystemSettingsButton';

type Choices = Pick<Profile, 'notifyEnabled' | 'notifyTime'>;

/** Any date on which no clock changes will do to carry a time of day. */
const PLAIN_DATE = '2025-01-15';

export function NotificationControls({
  choices,
  onChange,
}: {
  choices: Choices;
  onChange(change: Partial<Choices>): void;
}): ReactElement {
  const { isOn, isSupported, isBlocked, hasFailed, toggle } = useNotificationSwitch(
    choices.notifyEnabled,
    (notifyEnabled) => onChange({ notifyEnabled }),
  );
  return (
    <>
      <RowPanel>
        <SwitchRow
          icon="notification"
          label="Morning notification"
          isOn={isOn}
          disabled={!isSupported}
          onPress={toggle}
        />
        <View style={styles.time}>
          <Spread>
            <ThemedText variant="strong">Time</ThemedText>
            <MomentField
              label="Notification time"
              mode="time"
              value={new Date(`${PLAIN_DATE}T${choices.notifyTime}:00`).getTime()}
              onChange={(time) => onChange({ notifyTime: format(time, 'HH:mm') })}
            />
          </Spread>
        </View>
      </RowPanel>
      {isBlocked && (
        <CaveatPanel
          title="Notifications are not allowed."
          text="Allow them for this app in system settings."
        >
          <SystemSettingsButton />
        </CaveatPanel>
      )}
      {hasFailed && (
        <CaveatPanel
          title="The notification could not be scheduled."
          text="The app tries again each time it opens."
        />
      )}
      <ThemedText variant="detail" ink="muted">
        {isSupported
          ? 'It comes at about that time, and only when the phone has a forecast from the last 12 hours.'
          : 'Notifications need the phone app.'}
      </ThemedText>
    </>
  );
}

const styles = StyleSheet.create({ time: { paddingVertical: SPACE.small } });
