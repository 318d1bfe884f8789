import type { MemberActionRequest } from '@audio-dating/contracts/staff';
import { type ReactNode, useEffect, useId, useRef } from 'react';
import { useMemberAction } from '../../api/staff.ts';
import { Button, Failure, INPUT } from '../controls.tsx';
import { Words } from '../layout.tsx';
import { CHOICES } from './choices.ts';

interface ActionDialogProps {
  userId: string;
  name: string;
  /** It holds the version of the case that the moderator was looking at when they chose. */
  request: MemberActionRequest;
  /** The reason is the page's, so that it is still there after a second look at the case. */
  reason: string;
  onReason(reason: string): void;
  onClose(): void;
}

export function ActionDialog({
  userId,
  name,
  request,
  reason,
  onReason,
  onClose,
}: ActionDialogProps): ReactNode {
  const dialog = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  const action = useMemberAction(userId);
  const { label, look, effect } = CHOICES[request.action];
  const close = (): void => dialog.current?.close();
  useEffect(() => dialog.current?.showModal(), []);

  return (
    <dialog
      ref={dialog}
      aria-labelledby={titleId}
      onClose={onClose}
      className="m-auto w-md max-w-[calc(100%-2rem)] rounded-xl bg-white p-5 shadow-xl backdrop:bg-black/40"
    >
      <form
        className="space-y-4"
        onSubmit={(event) => {
          event.preventDefault();
          action.mutate('reason' in request ? { ...request, reason } : request, {
            onSuccess() {
              onReason('');
              close();
            },
          });
        }}
      >
        <h2 id={titleId} className="text-lg font-bold">
          {label}: {name}
        </h2>
        <p className="text-neutral-700">{effect}</p>
        {'text' in request && <Words>“{request.text}”</Words>}
        {'reason' in request && (
          <label className="block space-y-1">
            <span className="block text-xs font-semibold text-neutral-700">
              Reason, which the member will read
            </span>
            <textarea
              rows={3}
              value={reason}
              onChange={(event) => {
                if (action.isError) action.reset();
                onReason(event.target.value);
              }}
              className={INPUT}
            />
          </label>
        )}
        <Failure error={action.error} />
        <div className="flex justify-end gap-2">
          <Button onClick={close}>Cancel</Button>
          <Button type="submit" look={look === 'plain' ? 'primary' : look} disabled={action.isPending}>
            {label}
          </Button>
        </div>
      </form>
    </dialog>
  );
}
