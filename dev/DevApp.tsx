import { useEffect, useState } from 'react';
import { App } from '../App';
import { Text } from '../src/components';
import type { AppDependencies } from '../src/types';
import { createDevDependencies } from './createDevDependencies';
import { DevFrame } from './DevPanel';

const pendingDependencies = createDevDependencies();

export function DevApp() {
  const [dependencies, setDependencies] = useState<AppDependencies | null>(null);
  const [errorMessage, setErrorMessage] = useState('');
  useEffect(() => {
    pendingDependencies.then(setDependencies, (error: unknown) => setErrorMessage(String(error)));
  }, []);

  return (
    <DevFrame>
      {dependencies ? <App dependencies={dependencies} /> : <Text color="error">{errorMessage}</Text>}
    </DevFrame>
  );
}
