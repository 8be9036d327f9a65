import { createCompanySchema } from "../../../domain/schemas/company";
import { getDefaultDisplayName } from "../../../domain/schemas/member";
import { useActionForm } from "../../hooks/useActionForm";
import { useRuntime } from "../../hooks/useRuntime";
import { useSession } from "../../hooks/useSession";
import DeleteAccountButton from "../account/DeleteAccountButton";
import Button from "../Button";
import CompanyNameField from "../CompanyNameField";
import FormError from "../FormError";
import FormField from "../FormField";
import ResetHourField from "../ResetHourField";
import Screen from "../Screen";
import TimeZoneField from "../TimeZoneField";
import DisplayNameField from "./DisplayNameField";

export default function CreateCompanyForm({ notice, screenProps }) {
  const { api, platform } = useRuntime();
  const { user } = useSession();
  const form = useActionForm({
    schema: createCompanySchema,
    defaultValues: {
      name: "",
      displayName: getDefaultDisplayName(user.email),
      timeZone: platform.device.getTimeZone(),
      resetHour: 0,
    },
    onSubmit: api.company.createCompany,
  });

  const footer = (
    <>
      <FormError form={form} />
      <Button variant="accent" label="Create company" isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
  return (
    <Screen title="Your company" footer={footer} {...screenProps}>
      {notice}
      <FormField form={form} name="name" component={CompanyNameField} />
      <DisplayNameField form={form} />
      <FormField form={form} name="timeZone" component={TimeZoneField} />
      <FormField form={form} name="resetHour" component={ResetHourField} />
      <DeleteAccountButton />
    </Screen>
  );
}
