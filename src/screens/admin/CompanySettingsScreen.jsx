import { useWatch } from "react-hook-form";
import { useToast } from "react-native-toast-notifications";
import { updateCompanySchema } from "../../../domain/schemas/company";
import CompanyDeletion from "../../components/admin/CompanyDeletion";
import Button from "../../components/Button";
import Card from "../../components/Card";
import CompanyNameField from "../../components/CompanyNameField";
import FormError from "../../components/FormError";
import FormField from "../../components/FormField";
import Notice from "../../components/Notice";
import ResetHourField from "../../components/ResetHourField";
import Screen from "../../components/Screen";
import TimeZoneField from "../../components/TimeZoneField";
import UnsavedChangesGuard from "../../components/UnsavedChangesGuard";
import { useActionForm } from "../../hooks/useActionForm";
import { useCloseScreen } from "../../hooks/useCloseScreen";
import { usePlan } from "../../hooks/usePlan";
import { useRuntime } from "../../hooks/useRuntime";
import { useSession } from "../../hooks/useSession";
import { formatDate, formatTime } from "../../lib/format";

export default function CompanySettingsScreen({ navigation }) {
  const closeScreen = useCloseScreen();
  const { api } = useRuntime();
  const { company, member } = useSession();
  const toast = useToast();
  const isReadOnly = !usePlan().isCovered("members", member.id);
  const form = useActionForm({
    schema: updateCompanySchema,
    defaultValues: { name: company.name, timeZone: company.timeZone, resetHour: company.resetHour },
    async onSubmit(settings) {
      await api.company.updateCompany(settings);
      toast.show("Company settings were saved.", { type: "success" });
      closeScreen();
    },
  });
  const [timeZone, resetHour] = useWatch({ control: form.control, name: ["timeZone", "resetHour"] });
  const hasScheduleChange = timeZone !== company.timeZone || resetHour !== company.resetHour;

  const footer = (
    <>
      <FormError form={form} />
      <Button variant="accent" label="Save settings" isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
  return (
    <Screen title="Company settings" subtitle={company.name} footer={!isReadOnly && footer}>
      {isReadOnly ? (
        <Notice
          tone="readOnly"
          title="Your account is read-only on the Free plan"
          message="Disable or remove another member, or get Pro, to change the name, time zone and start of day."
          actionLabel="See plans"
          onAction={() => navigation.navigate("Plan", { limit: "members" })}
        />
      ) : (
        <Card>
          <FormField form={form} name="name" component={CompanyNameField} />
          <FormField form={form} name="timeZone" component={TimeZoneField} />
          <FormField form={form} name="resetHour" component={ResetHourField} />
          {hasScheduleChange && (
            <Notice
              message={`Today's queue carries on. The change applies from ${formatDate(company.nextResetAt, timeZone)} at ${formatTime(company.nextResetAt, timeZone)}.`}
            />
          )}
        </Card>
      )}
      <CompanyDeletion />
      <UnsavedChangesGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}
