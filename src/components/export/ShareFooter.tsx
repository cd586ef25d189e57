import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/kit/Button';
import { Icon } from '@/components/kit/Icon';
import { Text } from '@/components/kit/Text';

type Props = ButtonProps & {
  /** What the file tells of where the user was. */
  discloses?: string;
};

export function ShareFooter({ discloses, ...button }: Props) {
  return (
    <>
      {!!discloses && (
        <View testID="export.discloses" className="flex-row items-center justify-center gap-2">
          <Icon name="map-marker-alt" size={13} tone="soft" />
          <Text variant="caption" tone="soft" className="shrink">
            {discloses}
          </Text>
        </View>
      )}
      <Button testID="export.share" size="main" icon="share-square" {...button} />
    </>
  );
}
