/** Taxon ids, which never change, of birds that tests use. */
export const KINGFISHER = 2500190269; // Alcedo atthis
export const HERON = 865459441; // Ardea purpurea
export const SWAN = 1766593146; // Cygnus olor
export const MALLARD = 2237816181; // Anas platyrhynchos
export const HARRIER = 2693911818; // Circus hudsonius
export const NUTHATCH = 2620085152; // Sitta europaea
export const OWL = 1630225280; // Strix aluco
export const GOOSE = 1257063656; // Anser anser
export const GENUS_ARDEA = 7714361650; // Ardea
