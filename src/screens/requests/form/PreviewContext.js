import {createContext, useContext, useEffect, useMemo} from 'react';
import {useWatch} from 'react-hook-form';
import {buildRequestBody, validateRequestBody} from '~domain/requestDraft';
import {evaluateRule} from '~domain/RuleError';
import {useDebouncedValue} from '~hooks/useDebouncedValue';
import {useRequestPreview} from '~hooks/useRequests';

const PreviewContext = createContext({});

/** Returns `{preview, error}` of the draft. Both are absent until it has a unit and a qualification. */
export const usePreview = () => useContext(PreviewContext);

/**
 * Previews the draft. It alone watches all values, so a tap re-renders only the fields that it changes.
 *
 * Props: form (useRequestForm).
 */
export const PreviewProvider = ({form, children}) => {
  const {control, clock, mountedFields, getFieldState, trigger} = form;
  // Notes do not affect the preview, and must not enter a query key.
  const bodyJson = useWatch({
    control,
    compute: draft =>
      JSON.stringify({...buildRequestBody(draft, clock), notes: undefined}),
  });

  // The rules span fields, so a change to one field can resolve the error on another.
  useEffect(() => {
    if ([...mountedFields].some(name => getFieldState(name).invalid)) {
      trigger();
    }
  }, [bodyJson, getFieldState, mountedFields, trigger]);

  const debouncedJson = useDebouncedValue(bodyJson);
  const validation = useMemo(() => {
    const body = JSON.parse(debouncedJson);
    return body.unitId && body.qualification
      ? evaluateRule(() => validateRequestBody(body, clock))
      : {};
  }, [clock, debouncedJson]);
  const query = useRequestPreview(validation.value);
  const error = validation.error ?? query.error;
  const preview = validation.value && !error ? query.data : undefined;
  const value = useMemo(() => ({preview, error}), [error, preview]);
  return <PreviewContext value={value}>{children}</PreviewContext>;
};
