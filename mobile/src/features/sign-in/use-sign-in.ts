import { useEffect, useState } from 'react';
import { failureOf } from '../../api/failure';
import { resumeSignIn, startSignIn } from './attempt';

interface Progress {
  busy: boolean;
  problem?: string;
}

function endOf(step: Promise<void>): Promise<Progress> {
  return step.then(
    () => ({ busy: false }),
    (error: unknown) => ({ busy: false, problem: failureOf(error).message }),
  );
}

export function useSignIn(): Progress & { start: () => void } {
  const [progress, setProgress] = useState<Progress>({ busy: true });
  useEffect(() => void endOf(resumeSignIn()).then(setProgress), []);

  function start(): void {
    setProgress({ busy: true });
    void endOf(startSignIn()).then(setProgress);
  }
  return { ...progress, start };
}
