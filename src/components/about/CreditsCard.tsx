import { SectionCard } from '@/components/kit/Section';
import type { Credit } from '@/types/credit';

import { CreditRow } from './CreditRow';

export function CreditsCard({ title, credits }: { title: string; credits: Credit[] }) {
  if (credits.length === 0) return null;
  return (
    <SectionCard title={title}>
      {credits.map((credit) => (
        <CreditRow key={credit.title} credit={credit} />
      ))}
    </SectionCard>
  );
}
