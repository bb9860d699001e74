// Runs one long job at a time, with its progress and its error.

import { useState } from 'react';

export default function useJob() {
  const [state, setState] = useState({});

  async function run(job) {
    const onProgress = (share) => setState({ busy: true, share });
    onProgress(0);
    try {
      await job({ onProgress });
      setState({});
    } catch (error) {
      setState({ error });
    }
  }

  return { ...state, run };
}
