import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";
import { Keyboard } from "react-native";
import { issueTokenSchema } from "../../../domain/schemas/queue";
import { useConnection } from "../../hooks/useConnection";
import { usePlan } from "../../hooks/usePlan";
import { useSession } from "../../hooks/useSession";
import { useTokenIssuing } from "../../hooks/useTokenIssuing";
import { useWaitingTokens } from "../../hooks/useTokens";
import { useWaitEstimates } from "../../hooks/useWaitEstimates";
import FormField from "../FormField";
import ListCard from "../ListCard";
import Notice from "../Notice";
import SwitchRow from "../SwitchRow";
import IssueButton from "./IssueButton";
import IssuedTokenSheet from "./IssuedTokenSheet";
import UnansweredRequestModal from "./UnansweredRequestModal";

const customerSchema = issueTokenSchema.pick({ customerName: true, note: true, isPriority: true });

const EMPTY_CUSTOMER = { customerName: "", note: "", isPriority: false };

/** The customer's optional details, and one button per department that issues a token with them. */
export default function IssueForm({ departments }) {
  const { member } = useSession();
  const { isOnline } = useConnection();
  const { isCovered } = usePlan();
  const { getQueue, isLoading, error } = useWaitingTokens();
  const { getWaitEstimate } = useWaitEstimates();
  const form = useForm({ defaultValues: EMPTY_CUSTOMER, resolver: zodResolver(customerSchema) });
  const issuing = useTokenIssuing({ onIssued: () => form.reset(EMPTY_CUSTOMER) });
  const { ticket, printJob, showTicket, dismissTicket } = issuing.issuedTicket;

  const offersPriority = departments.some(({ isPriorityEnabled }) => isPriorityEnabled);
  const isPriority = useWatch({ control: form.control, name: "isPriority" }) && offersPriority;
  const isMemberCovered = isCovered("members", member.id);
  const inputProps = { form, isLabelHidden: true, readOnly: Boolean(issuing.pendingDepartmentId) };

  function submitForm(department) {
    return form.handleSubmit((customer) => {
      Keyboard.dismiss();
      return issuing.issueToken(department, { ...customer, isPriority });
    })();
  }

  function renderDepartment(department) {
    const waitingCount = getQueue(department.id).length;
    const isReadOnly = !isMemberCovered || !isCovered("departments", department.id);
    const lacksPriority = isPriority && !department.isPriorityEnabled;
    return (
      <IssueButton
        key={department.id}
        department={department}
        waitingCount={isLoading || error ? null : waitingCount}
        waitEstimate={getWaitEstimate(department.id, waitingCount)}
        restriction={(isReadOnly && "Read-only") || (lacksPriority && "No priority tokens") || null}
        isPending={issuing.pendingDepartmentId === department.id}
        isLocked={issuing.isLocked}
        isDisabled={!isOnline || lacksPriority}
        onPress={() => submitForm(department)}
      />
    );
  }

  return (
    <>
      {!isMemberCovered && (
        <Notice
          tone="readOnly"
          title="Plan limit reached"
          message="You can finish tokens that were already issued. Issuing new ones needs the Pro plan."
        />
      )}
      <FormField
        {...inputProps}
        name="customerName"
        label="Customer name"
        placeholder="Customer name (optional)"
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormField {...inputProps} name="note" label="Note" placeholder="Note (optional)" icon="create-outline" />
      {offersPriority && (
        <ListCard>
          <FormField
            form={form}
            name="isPriority"
            component={SwitchRow}
            label="Priority"
            hint="For elderly, disabled or urgent visitors"
          />
        </ListCard>
      )}
      {departments.map(renderDepartment)}
      {ticket && (
        <IssuedTokenSheet
          key={ticket.tokenId}
          ticket={ticket}
          printJob={printJob}
          onPrintAgain={() => showTicket(ticket)}
          onClose={dismissTicket}
        />
      )}
      <UnansweredRequestModal
        request={issuing.unansweredRequest}
        onResend={issuing.resendRequest}
        onClose={issuing.discardRequest}
      />
    </>
  );
}
