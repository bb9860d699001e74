// A page of short titled texts, kept whole in the translations.

import Page from '../../components/Page';
import Panel from '../../components/Panel';
import Text from '../../components/Text';
import { useTranslation } from '../../i18n';

// `icons` lists the articles under `about.<page>`, in order, each with its icon.
export default function Articles({ page, icons, children }) {
  const { t } = useTranslation();
  return (
    <Page>
      {children}
      {Object.entries(icons).map(([article, icon]) => (
        <Panel key={article} icon={icon} title={t(`about.${page}.${article}.title`)}>
          <Text>{t(`about.${page}.${article}.body`)}</Text>
        </Panel>
      ))}
    </Page>
  );
}
