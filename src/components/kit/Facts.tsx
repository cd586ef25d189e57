import type { ComponentProps } from 'react';

import { FACT_GAP, unbroken } from '@/i18n/format';

import { Text } from './Text';

/** A line made by `joinFacts`. It wraps between its facts, never between a figure and its unit. */
export function Facts({ children, ...text }: ComponentProps<typeof Text> & { children: string }) {
  return (
    <Text variant="detail" tone="soft" {...text}>
      {children.split(FACT_GAP).map(unbroken).join(FACT_GAP)}
    </Text>
  );
}
