import {useSelector} from 'react-redux';

import strings from 'localization/strings';
import {selectAuthorEmails} from 'store/markup/selectors';
import {selectUserId} from 'store/workspace/slice';

/** Returns a function from an author's id to "You" or the colleague's e-mail address. */
export function useAuthorName() {
  const userId = useSelector(selectUserId);
  const emails = useSelector(selectAuthorEmails);
  return authorId =>
    authorId === userId
      ? strings.markup.you
      : (emails.get(authorId) ?? strings.markup.unknownAuthor);
}
