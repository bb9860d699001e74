// A form over some fields of the profile. It saves only what the driver changed in it, so that
// it cannot undo what another phone changed meanwhile.

import { useState } from 'react';
import { changedFields, useTypedForm } from '../../components/form/typedFields';
import { saveProfile, useProfile } from '../../stores/profileStore';

export default function useProfileForm(fields) {
  const [profile] = useState(useProfile());
  const form = useTypedForm(fields, profile);
  return { form, onSave: (values) => saveProfile(changedFields(profile, values)) };
}
