import type { ProfilePatch } from '@audio-dating/contracts/profile';
import { profilePatchSchema } from '@audio-dating/contracts/profileSchemas';
import { joiResolver } from '@hookform/resolvers/joi';
import { useForm, useWatch } from 'react-hook-form';
import { useUpdateProfile } from '../profile/useUpdateProfile';

interface ProfileStep<Answer> {
  answer: Answer;
  change(answer: Answer): void;
  error: string | undefined;
  saving: boolean;
  submit(): void;
}

/** The form of one onboarding question: checked by the server's own schema, saved, and then done. */
export function useProfileStep<Answer extends ProfilePatch>(
  initial: Answer,
  onDone: () => void,
): ProfileStep<Answer> {
  const update = useUpdateProfile();
  const form = useForm<ProfilePatch>({
    defaultValues: initial,
    resolver: joiResolver(profilePatchSchema, { errors: { wrap: { label: false } } }),
  });
  const submit = form.handleSubmit((patch) => update.mutate(patch, { onSuccess: onDone }));
  return {
    answer: useWatch({ control: form.control }) as Answer,
    change(answer) {
      update.reset();
      form.reset(answer);
    },
    error: (Object.values(form.formState.errors)[0] ?? update.error)?.message,
    saving: update.isPending,
    submit: () => update.isPending || void submit(),
  };
}
