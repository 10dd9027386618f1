import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Overlay } from '@/components/ui/Overlay';
import { Segmented } from '@/components/ui/Segmented';
import { Txt } from '@/components/ui/Txt';
import { reportWriteFailure } from '@/services/deviceStorage';
import { settingsSchema, type Settings } from '@/services/records';
import { clearGuesses } from '@/stores/guess';
import { changeSettings, settingsStore } from '@/stores/settings';
import { showNotice } from '@/utils/notices';

import { About } from './About';
import { TabPage } from './TabPage';

function Choice({
  setting,
  name,
  label,
}: {
  setting: keyof Settings;
  name: string;
  label: string;
}): ReactNode {
  const value = useStore(settingsStore, (settings) => settings[setting]);
  const options = settingsSchema.entries[setting].options.map((each) => ({
    value: each,
    label: String(each).replace(/^./, (first) => first.toUpperCase()),
  }));
  return (
    <View className="gap-1.5">
      <Txt variant="heading">{label}</Txt>
      <Segmented
        name={name}
        label={label}
        options={options}
        value={value}
        onChange={(next) => changeSettings({ [setting]: next })}
      />
    </View>
  );
}

export function SettingsTab(): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  const reset = (): void => {
    setIsAsking(false);
    clearGuesses().then(() => showNotice('Guess history was reset'), reportWriteFailure);
  };
  return (
    <TabPage title="Settings">
      <ScrollView contentContainerClassName="gap-5 px-5 pb-6 pt-1">
        <Choice setting="theme" name="theme" label="Theme" />
        <Choice setting="animSpeed" name="speed" label="Animation speed" />
        <Choice setting="decimals" name="decimals" label="Decimal places" />
        <Button
          name="reset-guesses"
          label="Reset guess history"
          look="destructive"
          onPress={() => setIsAsking(true)}
        />
        <About />
      </ScrollView>
      {isAsking && (
        <Overlay
          title="Reset guess history?"
          onCancel={() => setIsAsking(false)}
          confirm={{ label: 'Reset', look: 'destructive', onPress: reset }}
        >
          <Txt>Every recorded guess will be deleted for good.</Txt>
        </Overlay>
      )}
    </TabPage>
  );
}
