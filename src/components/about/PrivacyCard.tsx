import { ListRow } from '@/components/kit/ListRow';
import { SectionCard } from '@/components/kit/Section';
import { t } from '@/i18n/t';

const PROMISES = [
  { about: 'account', icon: 'user-slash' },
  { about: 'photos', icon: 'mobile-alt' },
  { about: 'location', icon: 'location-arrow' },
  { about: 'network', icon: 'download' },
  { about: 'sharing', icon: 'share-square' },
] as const;

export function PrivacyCard() {
  return (
    <SectionCard testID="about.privacy" title={t('about.privacy')}>
      {PROMISES.map(({ about, icon }) => (
        <ListRow
          key={about}
          icon={icon}
          label={t(`about.privacy.${about}`)}
          detail={t(`about.privacy.${about}.detail`)}
        />
      ))}
    </SectionCard>
  );
}
