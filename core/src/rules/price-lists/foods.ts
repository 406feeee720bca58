// A product with none of these words in its name or its family may be a wine, so it is asked about.
import { fold } from '../search.ts';

const anyOf = (words: string): string => `(?:${words.trim().split(/\s+/).join('|')})e?[sx]?`;

const WEIGHED = anyOf(`
  abat agneau aiguillette aile aloyau andouille andouillette araignee bacon baron bavette beef belly bifteck
  blanquette boeuf boudin bourguignon bresaola brisket brochette buco bulot canard canette carotte carpaccio carre
  caviar celeri cerf cervelas chair chapon chevreau chevreuil chicken chipolata chop chorizo choucroute choux civet
  cochon coeur collier contre coppa coq cote cotelette couronne crepinette cuisse cuissot daube dinde diot duck echine
  emince entrecote epaule escalope farce filet fillet flanchet foie fondu fricassee fromage galantine genisse gesier
  gibier gigot gite goose graisse gratin gratton grenadin grillade hache hachis ham hampe jambon jambonneau jarret
  jesus joue jumeau lamb langue lapin lard lardon lasagne lievre lomo longe macreuse magret manchon medaillon merguez
  merlan mince mortadelle mousse mouton museau navarin noisette noix oie onglet osso paella paleron palette pancetta
  pate paupiette pave piece piemontais pilon pintade plat poire poitrine porc pork pot.au.feu poularde poule poulet
  quasi queue rable ribeye rillette ris rognon rond rosbif rosette roti rouelle rump rumsteck saindoux salade salami
  sanglier saucisse saucisson saumon sausage saute selle shin sirloin skirt souris speck steak supreme taboule tartare
  tende tendron terrine tete tomate tournedos travers tripe veau viande volaille`);
const COUNTED = anyOf(`
  bouchee caille cassoulet cervelle chausson chips confiture coquelet cordon cornichon crepe croque escargot faisan
  feuillete friand huile lentille miel moutarde oeuf oignon os pied pigeon pizza pomme poulet.roti quiche sandwich
  sauce soupe tarte tourte`);

const WEIGHED_FOOD = new RegExp(String.raw`^(?!${COUNTED}\b).*\b${WEIGHED}\b`);
const FOOD = new RegExp(String.raw`\b(?:${WEIGHED}|${COUNTED})\b`);

/** "Friand au jambon" is counted, whatever is in it. */
export const namesWeighedFood = (text: string): boolean => WEIGHED_FOOD.test(fold(text));
export const namesFood = (text: string): boolean => FOOD.test(fold(text));
