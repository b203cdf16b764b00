import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { open } from '../../navigation/go';
import { useRoutes } from '../../navigation/useRoutes';
import { forgetCall, usePendingCalls } from '../../stores/pendingCalls';

/** Tells what became of a payment or transfer whose reply never reached its screen. */
export function PendingCalls() {
  const { t } = useTranslation();
  const routes = useRoutes();
  const calls = usePendingCalls(pending => pending.calls);

  return calls.map(({ id, name, state }) => {
    if (state === 'sending') {
      return null;
    }
    const result =
      state === 'done' && routes.find(route => route.resultOf?.includes(name));
    return (
      <Banner
        key={id}
        tone={state === 'done' ? 'brand' : 'caution'}
        text={t(`pending.${state}`)}
      >
        {state !== 'unsure' && (
          <Button
            variant="link"
            label={t(result ? 'view' : 'close')}
            onPress={() => {
              forgetCall(id);
              if (result) {
                open({ screen: result.name, params: { id } });
              }
            }}
          />
        )}
      </Banner>
    );
  });
}
