import CodeField from '~components/Account/CodeField';
import FormSheet from '~components/Form/FormSheet';
import {redemptionSchema} from '~domain/schemas/accounts';
import {useRedeemCode} from '~hooks/useAccount';
import {useApiForm} from '~hooks/useApiForm';

/**
 * Moves a pending account to the agency of a code.
 *
 * Props: onClose.
 */
const ChangeAgencySheet = ({onClose}) => {
  const form = useApiForm({
    schema: redemptionSchema,
    mutation: useRedeemCode(),
    defaultValues: {invitationCode: ''},
    successMessage: ({agencyName}) => `Your agency is now ${agencyName}.`,
    onSuccess: onClose,
  });
  return (
    <FormSheet
      form={form}
      title="Change agency"
      message="Enter the code that the agency gave you. Your profile moves to that agency for approval."
      submitLabel="Use code"
      onClose={onClose}>
      <CodeField form={form} label="Agency code" />
    </FormSheet>
  );
};

export default ChangeAgencySheet;
