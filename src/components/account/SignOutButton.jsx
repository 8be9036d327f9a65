import { useAction } from "../../hooks/useAction";
import { useSignOut } from "../../hooks/useSession";
import Button from "../Button";

export default function SignOutButton() {
  const { run: signOut, isPending } = useAction(useSignOut());
  return <Button variant="secondary" icon="log-out-outline" label="Sign out" isLoading={isPending} onPress={signOut} />;
}
