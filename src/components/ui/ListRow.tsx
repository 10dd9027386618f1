import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

const CHEVRON = <Icon name="chevron-forward" tone="muted" size={18} />;

interface Props {
  testID: string;
  title: string;
  detail?: string;
  leading: ReactNode;
  /** Takes the place of the chevron. */
  trailing?: ReactNode;
  onPress(): void;
}

export function ListRow({ testID, title, detail, leading, trailing = CHEVRON, onPress }: Props): ReactNode {
  return (
    <Touchable
      testID={testID}
      label={detail ? `${title}, ${detail}` : title}
      onPress={() => onPress()}
      className="flex-row items-center gap-3.5 px-5 py-2.5"
    >
      {leading}
      <View className="flex-1">
        <Txt variant="strong" size={15}>
          {title}
        </Txt>
        {detail && <Txt variant="caption">{detail}</Txt>}
      </View>
      {trailing}
    </Touchable>
  );
}
