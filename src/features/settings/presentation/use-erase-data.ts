import type { Result } from 'neverthrow';

import { createDependencyContext } from '@/core/dependency-context';
import type { AppError } from '@/core/errors/app-error';

/** Erases as much as it can, and fails when any step did. */
export type EraseData = () => Promise<Result<void, AppError>>;

export const { bindValue: bindEraseData, useValue: useEraseData } =
  createDependencyContext<EraseData>('EraseData');
