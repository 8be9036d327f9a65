import Notice from "./Notice";

/** The refusal of a useActionForm that belongs to no field. */
export default function FormError({ form }) {
  return form.errorMessage ? <Notice tone="failure" message={form.errorMessage} /> : null;
}
