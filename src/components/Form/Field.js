import {useEffect, useRef} from 'react';
import {useController} from 'react-hook-form';
import Column from '~components/Common/Column';
import {useScrollToView} from '~components/Common/ScrollArea';
import Text from '~components/Common/Text';

/**
 * Binds a control to a form value, with its label above and its error below.
 * The first invalid field of a submitted form scrolls into view.
 *
 * Props:
 * - form (useApiForm), name, label, hint, isFlexible
 * - children: `({value, onChange, onBlur, hasError, inputRef}) => element`
 */
const Field = ({form, name, label, hint, isFlexible, style, children}) => {
  const {control, mountedFields} = form;
  const {field, fieldState} = useController({control, name});
  const {value, onChange, onBlur, ref: registerElement} = field;
  const scrollToView = useScrollToView();
  const containerRef = useRef(null);
  const inputRef = useRef(null);
  const errorMessage = fieldState.error?.message;

  useEffect(() => {
    mountedFields.add(name);
    registerElement({
      focus() {
        inputRef.current?.focus();
        if (containerRef.current) {
          scrollToView?.(containerRef.current);
        }
      },
    });
    return () => mountedFields.delete(name);
  }, [mountedFields, name, registerElement, scrollToView]);

  return (
    <Column
      ref={containerRef}
      collapsable={false}
      gap="xs"
      isFlexible={isFlexible}
      style={style}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children({
        value,
        onChange,
        onBlur,
        inputRef,
        hasError: Boolean(errorMessage),
      })}
      {errorMessage ? (
        <Text variant="meta" color="danger" role="alert">
          {errorMessage}
        </Text>
      ) : null}
      {hint && !errorMessage ? <Text variant="meta">{hint}</Text> : null}
    </Column>
  );
};

export default Field;
