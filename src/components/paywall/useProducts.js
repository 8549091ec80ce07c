import {useEffect, useState} from 'react';
import {useServices} from '@providers/ServicesProvider';
import {waitForStore} from '@services/storeTimeout';

const LOADING = {status: 'loading', products: []};

/** `status` is `loading`, `ready`, `timeout` or `unavailable`. */
export function useProducts() {
  const {billing} = useServices();
  const [result, setResult] = useState(LOADING);
  const isLoading = result === LOADING;

  useEffect(() => {
    if (isLoading) {
      waitForStore(billing.getProducts()).then(
        products => setResult({status: 'ready', products}),
        error =>
          setResult({
            status: error.code === 'timeout' ? 'timeout' : 'unavailable',
            products: [],
          }),
      );
    }
  }, [billing, isLoading]);

  return {...result, reload: () => setResult(LOADING)};
}
