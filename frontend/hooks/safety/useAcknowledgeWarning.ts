import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { http } from '../../services/http';
import { refreshMe } from '../../services/me';

export function useAcknowledgeWarning(): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => http.delete('/me/warning'), onSuccess: refreshMe });
}
