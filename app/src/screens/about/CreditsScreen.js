// The app's version, and the data, typefaces and software that it is built on.

import manifest from '../../../package.json';
import BrandMark from '../../components/BrandMark';
import Panel from '../../components/Panel';
import { Caption } from '../../components/Text';
import { useTranslation } from '../../i18n';
import Articles from './Articles';

const ICONS = {
  places: 'train',
  tariffs: 'calculator-variant',
  type: 'format-font',
  software: 'code-tags',
};

export default function CreditsScreen() {
  return (
    <Articles page="credits" icons={ICONS}>
      <Panel>
        <BrandMark />
        <Caption>{useTranslation().t('about.version', { version: manifest.version })}</Caption>
      </Panel>
    </Articles>
  );
}
