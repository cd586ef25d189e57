import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Picked } from '@/ports/device';

import { scratchFolder } from '../support/cleanups';

/** Shaped like "Download My Data": a row for each observation, with its empty end left off. */
export const MY_DATA = `Submission ID,Common Name,Scientific Name,Count,Location,Date,Checklist Comments
S1,Mallard,Anas platyrhynchos,4,"Mill Pond, east",2024-02-01,"Cold; ""crisp""
and clear"
S1,Muscovy Duck (Domestic type),Cairina moschata (Domestic type),1,Mill Pond,2024-02-01
S1,Mallard x Gadwall (hybrid),Anas platyrhynchos x Mareca strepera,1,Mill Pond,2024-02-01
S1,Common/Arctic Tern,Sterna hirundo/paradisaea,2,Mill Pond,2024-02-01
S1,swan sp.,Cygnus sp.,X,Mill Pond,2024-02-01
S1,Whimbrel,Numenius phaeopus,1,Mill Pond,2024-02-01
S1,Tawny Owl,Strix aluco,0,Mill Pond,2024-02-01
S1,Eisvogel,Alcedo atthis,0,Mill Pond,2024-02-01
S2,Eisvogel,Alcedo atthis,X,Weir,2024-03-02
S2,Western Flycatcher (Cordilleran),Empidonax difficilis occidentalis/hellmayri,1,Weir,2024-03-02
S2,Mute Swan,Olor mutus,2,Weir,2024-03-02
S2,Marsh Phoenix,Phoenix palustris,1,Weir,2024-03-02
`;

export function listFile(content: string | Uint8Array, name = 'MyEBirdData.csv'): Picked {
  const path = join(scratchFolder(), name);
  writeFileSync(path, content);
  return { path, name, temporary: false };
}
