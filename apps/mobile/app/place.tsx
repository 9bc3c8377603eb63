import type { ReactElement } from 'react';
import { Page } from '@/components/frame/Page';
import { PlacePicker } from '@/components/settings/PlacePicker';
import { leaveScreen } from '@/hooks/leave-screen';
import { useProfile } from '@/hooks/use-profile';

export default function PlaceRoute(): ReactElement {
  const { profile, setPlace } = useProfile();
  return (
    <Page
      eyebrow={profile.place ? `Now ${profile.place.name}` : 'Settings'}
      title="Place"
      onBack={() => leaveScreen()}
    >
      <PlacePicker
        onChoose={(choice) => {
          setPlace(choice);
          leaveScreen();
        }}
      />
    </Page>
  );
}
