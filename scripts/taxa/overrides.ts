// Where AviList 2025 and eBird 2024 disagree in ways that their names do not show. Model-labelled.
import type { Region } from '@/types/taxon';

/** eBird's name and AviList's for one bird whose scientific and English names both differ. */
export const RENAMED: Record<string, string> = {
  'Ptilinopus epius': 'Ramphiculus gularis',
  'Tachyspiza haplochroa': 'Tachyspiza haplochrous',
  'Lophopsittacus bensoni': 'Psittacula bensoni',
};

/** An eBird species, and the species that AviList takes out of it. */
export const SPLITS: Record<string, string[]> = {
  'Lagopus lagopus': ['scotica'],
  'Piaya cayana': ['mexicana'],
  'Numenius phaeopus': ['hudsonicus'],
  'Gygis alba': ['candida', 'microrhyncha'],
  'Eudyptes chrysocome': ['filholi'],
  'Pterodroma feae': ['deserta'],
  'Butorides striata': ['atricapilla', 'sundevalli'],
  'Trogon elegans': ['ambiguus'],
  'Pteroglossus torquatus': ['erythropygius'],
  'Campephilus haematogaster': ['splendens'],
  'Myiopsitta monachus': ['luchsi'],
  'Amazona autumnalis': ['lilacina', 'diadema'],
  'Pyrrhura picta': ['subandina', 'caeruleiceps', 'emma'],
  'Elaenia fallax': ['cherriei'],
  'Silvicultrix frontalis': ['spodionota'],
  'Sakesphorus canadensis': ['pulchellus'],
  'Thamnophilus bernardi': ['shumbae'],
  'Asthenes dorbignyi': ['arequipae', 'huancavelicae'],
  'Cranioleuca marcapatae': ['weskei'],
  'Tunchiornis ochraceiceps': ['ferrugineifrons', 'luteifrons', 'rubrifrons'],
  'Turdus plumbeus': ['ardosiaceus'],
  'Turdus assimilis': ['daguae'],
  'Arremon taciturnus': ['axillaris'],
  'Melozone leucotis': ['occipitalis'],
  'Atlapetes latinuchus': ['nigrifrons'],
  'Molothrus aeneus': ['armenti'],
  'Setophaga petechia': ['aestiva'],
  'Granatellus pelzelni': ['paraensis'],
  'Xenodacnis parina': ['petersi'],
  'Sphenopsis melanotis': ['ochracea', 'piurae'],
  'Dubusia taeniata': ['carrikeri', 'stictocephala'],
  'Stilpnia cyanoptera': ['whitelyi'],
};

/**
 * Where each eBird species that AviList lumps is the likely form. The smallest region that holds
 * a place wins, and the form with no region is likely everywhere else.
 */
export const FORM_REGIONS: Record<string, Region[]> = {
  'Oxyura ferruginea': [[-56, -82, 2, -58]],
  'Aerodramus ocistus': [[-11, -141, -7, -138]],
  'Apus salimalii': [[27.5, 93, 36, 105]],
  'Apus leuconyx': [[6, 68, 35, 93]],
  'Apus cooki': [[14, 96, 25, 110]],
  'Porphyrio indicus': [
    [-9, 95, 7.5, 125],
    [7.5, 102, 17, 110],
  ],
  'Porphyrio madagascariensis': [
    [-35, -18, 20, 51],
    [20, 24, 33, 35],
  ],
  'Porphyrio melanotus': [
    [-53, 112, -9, 180],
    [-9, 125, 4, 180],
    [-45, -180, -10, -168],
  ],
  'Porphyrio pulverulentus': [[4, 119.5, 20, 127]],
  'Porphyrio poliocephalus': [
    [5, 33, 48, 106],
    [24, -88, 32, -79],
  ],
  'Pterodroma occulta': [[-21, 165, -12, 171]],
  'Puffinus mauretanicus': [[28, -20, 60, 4.5]],
  'Leucocarbo georgianus': [[-62, -47, -53, -25]],
  'Leucocarbo bransfieldensis': [[-70, -75, -60, -53]],
  'Leucocarbo melanogenis': [[-48, 36, -45, 53]],
  'Leucocarbo verrucosus': [[-51, 67, -48, 72]],
  'Leucocarbo nivalis': [[-54, 72, -52, 75]],
  'Leucocarbo purpurascens': [[-56, 158, -54, 160]],
  'Tyto almae': [[-4, 127.7, -2.5, 131]],
  'Tyto sororcula': [
    [-8.5, 130.5, -6.5, 132.2],
    [-4, 125.8, -3, 127.4],
  ],
  'Tyto manusi': [[-2.5, 146, -1.7, 148]],
  'Strix mauritanica': [
    [27, -13, 35.95, -1],
    [30, -1, 37.4, 11.5],
  ],
  'Cyanoramphus hochstetteri': [[-50, 178, -49, 179.5]],
  'Mionectes galbinus': [[-20, -80.5, 12, -60]],
  'Ailuroedus astigmaticus': [[-6.7, 146, -5.4, 148]],
  'Ailuroedus melanocephalus': [[-10.8, 146, -6.7, 151]],
  'Ailuroedus jobiensis': [[-5.4, 137, -1.5, 146]],
  'Ailuroedus arfakianus': [[-4.2, 129.5, 0, 135]],
  'Pericrocotus speciosus': [
    [17, 77.5, 33, 123],
    [28, 73, 35, 77.5],
    [-10, 90, 19, 127],
  ],
  'Coracina ingens': [[-2.5, 146, -1.7, 148]],
  'Colluricincla fortis': [[-11, 146, -7, 152]],
  'Colluricincla affinis': [[-0.5, 130, 0.2, 131.4]],
  'Colluricincla obscura': [[-4, 135, -1.4, 141]],
  'Colluricincla tappenbecki': [[-7, 141, -2.5, 148]],
  'Colluricincla discolor': [[-11.8, 153, -11.2, 154]],
  'Colluricincla rufogaster': [[-33, 141, -10.5, 154]],
  'Corvus cornix': [
    [51.3, -11, 55.5, -5.4],
    [56, -8, 61, -4.5],
    [58.4, -4.5, 63, 0],
    [54.8, 4, 72, 90],
    [51.5, 12, 54.8, 15],
    [36, 7.5, 46.2, 15],
    [22, 15, 54.8, 66],
    [49, 66, 54.8, 88],
  ],
  'Zosterops anjuanensis': [[-12.5, 44.1, -12, 44.6]],
  'Zosterops comorensis': [[-12.5, 43.5, -12.2, 44]],
  'Zosterops aldabrensis': [[-9.6, 46.1, -9.2, 46.6]],
  'Polioptila facilis': [[-3, -72, 5, -60]],
  'Polioptila attenboroughi': [[-10, -73, -3, -61]],
  'Sturnia blythii': [[8, 73, 17, 77]],
  'Saxicola stejnegeri': [
    [0, 105, 72, 180],
    [0, 97, 20, 105],
  ],
};

/** English names in wide use that neither list has. */
export const OTHER_NAMES: Record<string, string[]> = {
  'Gavia stellata': ['Red-throated Diver'],
  'Gavia arctica': ['Black-throated Diver'],
  'Gavia immer': ['Great Northern Diver'],
  'Gavia adamsii': ['White-billed Diver'],
  'Mergus merganser': ['Goosander'],
  'Branta bernicla': ['Brent Goose'],
  'Cygnus columbianus': ["Bewick's Swan"],
  'Podiceps auritus': ['Slavonian Grebe'],
  'Phalaropus fulicarius': ['Grey Phalarope'],
  'Stercorarius parasiticus': ['Arctic Skua'],
  'Stercorarius pomarinus': ['Pomarine Skua'],
  'Stercorarius longicaudus': ['Long-tailed Skua'],
  'Uria aalge': ['Common Guillemot'],
  'Uria lomvia': ["Brünnich's Guillemot"],
  'Columba livia': ['Feral Pigeon'],
  'Panurus biarmicus': ['Bearded Tit'],
  'Eremophila alpestris': ['Shore Lark'],
  'Calcarius lapponicus': ['Lapland Bunting'],
  'Loxia curvirostra': ['Common Crossbill'],
};
