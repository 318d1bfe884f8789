import type { ReportRequest, ReportTarget } from '@audio-dating/contracts/safety';
import { reportFormFields } from '@audio-dating/contracts/safetySchemas';
import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { failureMessage } from '../../services/ApiFailure';
import { submitReport } from '../../services/safety/reportOutbox';
import { sessionToken } from '../../services/sessionToken';

export type ReportFields = Required<Pick<ReportRequest, 'reason' | 'note' | 'block'>>;

const BLANK = { note: '', block: false };
const resolver = joiResolver(Joi.object(reportFormFields), {
  abortEarly: false,
  errors: { wrap: { label: false } },
});

/** Unsent forms by target, so that a note outlives its sheet: a Reveal may run out while it is being typed. */
const drafts = new Map<string, Partial<ReportFields>>();
sessionToken.subscribe(() => drafts.clear());

export function targetKey({ context, contextId, reportedId }: ReportTarget): string {
  return `${context}:${contextId ?? reportedId}`;
}

export function useReportForm(
  target: ReportTarget,
  onSubmitted: (report: ReportRequest) => void,
): UseFormReturn<ReportFields> & { submit(): void } {
  const key = targetKey(target);
  const form = useForm<ReportFields>({ resolver, defaultValues: drafts.get(key) ?? BLANK });
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ values }) => drafts.set(key, { ...values }) }),
    [subscribe, key],
  );

  const submit = form.handleSubmit(async (fields) => {
    const report = { ...target, ...fields };
    try {
      await submitReport(report);
    } catch (error) {
      return form.setError('root', { message: failureMessage(error) });
    }
    form.reset(BLANK);
    onSubmitted(report);
  });
  return { ...form, submit: () => void submit() };
}
