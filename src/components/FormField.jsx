import { useController } from "react-hook-form";
import TextField from "./TextField";

/** Binds a field `component`, which takes `value`, `onChange` and `error`, to the value `name` of a useActionForm. */
export default function FormField({ form, name, component: Component = TextField, ...fieldProps }) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  return <Component ref={ref} value={value} onChange={onChange} error={error?.message} {...fieldProps} />;
}
