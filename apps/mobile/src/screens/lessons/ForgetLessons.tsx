import { useAccount } from '../../hooks/account';
import { placesOf } from '../../hooks/lessons/place';
import { lessonShelfFor } from '../../hooks/lessons/saved-lessons';
import { useSignOutStep } from '../../hooks/sign-out';

/** What a person studied goes from the device when they sign out. */
export function ForgetLessons() {
  const { id } = useAccount();
  useSignOutStep({
    async wipe() {
      const shelf = lessonShelfFor(id);
      for (const { name } of await shelf.list()) await shelf.remove(name);
      await placesOf(id).remove();
    },
  });
  return null;
}
