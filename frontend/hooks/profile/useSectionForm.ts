import type { ProfilePatch } from '@audio-dating/contracts/profile';
import { profilePatchSchema } from '@audio-dating/contracts/profileSchemas';
import { joiResolver } from '@hookform/resolvers/joi';
import { useEffect, useEffectEvent } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { draftOf, keepDraft } from '../../services/profile/drafts';
import { changesFrom, sectionOf } from '../../services/profile/sections';
import type { Draft, SectionName } from '../../store/profileDrafts';
import { useDrafts } from './useDrafts';
import { useSavedProfile } from './useOwnProfile';

export type SectionForm = UseFormReturn<Draft, unknown, ProfilePatch>;

// The city's name is in the form only to be shown.
const resolver = joiResolver(profilePatchSchema, {
  abortEarly: false,
  stripUnknown: true,
  errors: { wrap: { label: false } },
});

/** A section's form, under the server's own rules. Every change is kept as a draft. */
export function useSectionForm(section: SectionName): SectionForm {
  const saved = sectionOf(useSavedProfile(), section);
  const restored = useDrafts() !== null;
  const form = useForm<Draft, unknown, ProfilePatch>({
    resolver,
    mode: 'onChange',
    defaultValues: { ...saved, ...draftOf(section) },
  });

  const keep = useEffectEvent((values: Draft) => restored && keepDraft(section, changesFrom(saved, values)));
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ values }) => keep(values) }),
    [form],
  );

  // What another device saves shows up here, in the fields that the member has not touched.
  const follow = useEffectEvent(() => {
    const values = { ...saved, ...draftOf(section) };
    if (changesFrom(form.getValues(), values)) form.reset(values);
    if (draftOf(section)) void form.trigger();
  });
  const savedVersion = JSON.stringify(saved);
  useEffect(() => follow(), [savedVersion, restored]);

  return form;
}
