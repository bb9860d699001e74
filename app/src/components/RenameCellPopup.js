// Lets the driver call a 500 m cell by a name of their own.

import { useState } from 'react';
import { MAX_NAME_LENGTH } from '@andon/core/vocabulary';
import { useTranslation } from '../i18n';
import { usePlaceNames } from '../stores/placeNames';
import { renameCell } from '../stores/profileStore';
import Field from './form/Field';
import Popup from './Popup';

export default function RenameCellPopup({ cell, onClose }) {
  const { t } = useTranslation();
  const shownName = usePlaceNames().nameCell(cell);
  const [name, setName] = useState(shownName);

  async function save() {
    if (name === shownName || (await renameCell(cell, name.trim()))) onClose();
  }

  return (
    <Popup
      high
      title={t('common.renamePlace')}
      onDismiss={onClose}
      actions={[
        { text: t('common.cancel'), mode: 'tonal', onPress: onClose },
        { text: t('common.save'), onPress: save },
      ]}
    >
      <Field
        label={t('common.placeName')}
        hint={t('common.placeNameHint')}
        value={name}
        onChangeText={setName}
        onSubmitEditing={save}
        maxLength={MAX_NAME_LENGTH}
      />
    </Popup>
  );
}
