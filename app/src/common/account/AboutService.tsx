import { accountText } from '@butcher/core/locales/common/account';
import AtSign from 'lucide-react-native/icons/at-sign';
import Copyright from 'lucide-react-native/icons/copyright';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Shield from 'lucide-react-native/icons/shield';
import { useState, type ReactNode } from 'react';
import { useServiceInfo } from '../../api/service-info';
import { useLanguage, useText } from '../../device/language';
import type { Glyph } from '../../ui/Icon';
import { Card, Ruled } from '../../ui/layout';
import { openLink } from '../../ui/other-apps';
import { LinkRow } from '../../ui/rows';
import { Sheet } from '../../ui/Sheet';
import { space } from '../../ui/theme';

const CREDITS = [
  {
    work: 'drawings',
    source: 'game-icons.net, CC\u00a0BY\u00a03.0',
    url: 'https://game-icons.net/about.html',
  },
  { work: 'positions', source: 'GeoNames, CC\u00a0BY\u00a04.0', url: 'https://www.geonames.org/about.html' },
  {
    work: 'towns',
    source: 'Etalab, Licence Ouverte',
    url: 'https://www.etalab.gouv.fr/licence-ouverte-open-licence/',
  },
] as const;

function OutsideLink({
  url,
  ...row
}: {
  url: string;
  glyph: Glyph;
  label: string;
  detail?: string;
}): ReactNode {
  const language = useLanguage();
  return <LinkRow {...row} onPress={() => openLink(url, language)} />;
}

/** The operator's pages and address, and whose work the app is built on. */
export function AboutService(): ReactNode {
  const say = useText(accountText);
  const operator = useServiceInfo().data?.operator;
  const [showsCredits, setShowsCredits] = useState(false);
  const links = operator && [
    { glyph: ScrollText, label: say.terms, url: operator.termsUrl },
    { glyph: Shield, label: say.privacy, url: operator.privacyUrl },
    {
      glyph: AtSign,
      label: say.contact,
      detail: operator.contactEmail,
      url: `mailto:${operator.contactEmail}`,
    },
  ];
  return (
    <Card gap="xs" style={{ paddingVertical: space.xs }}>
      <Ruled>
        {links?.map((link) => (
          <OutsideLink key={link.label} {...link} />
        ))}
        <LinkRow glyph={Copyright} label={say.credits} onPress={() => setShowsCredits(true)} />
      </Ruled>
      {showsCredits && (
        <Sheet title={say.credits} onClose={() => setShowsCredits(false)}>
          {CREDITS.map(({ work, source, url }) => (
            <OutsideLink key={work} glyph={Copyright} label={say.credited[work]} detail={source} url={url} />
          ))}
        </Sheet>
      )}
    </Card>
  );
}
