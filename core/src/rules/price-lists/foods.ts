// The words that need no question. One that is missing here may name a pack or a wine, so it is asked about.
import { fold } from '../search.ts';

const anyOf = (words: string): string => `(?:${words.trim().split(/\s+/).join('|')})e?[sx]?`;

/** A "rôti" is weighed, where what is "rôti" is mostly sold whole. */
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
  quasi queue rable ribeye rillette ris rognon rond rosbif rosette ^roti rouelle rump rumsteck saindoux salade salami
  sanglier saucisse saucisson saumon sausage saute selle shin sirloin skirt souris speck steak supreme taboule tartare
  tende tendron terrine tete tomate tournedos travers tripe veau viande volaille`);
const QUALITY = anyOf(`
  basse bio blanc blanche braise charolais confit cru cuisine cuit dauphinois demi.sel desosse doux en.croute entier
  farci faux fermier fin fort fraiche frais fume garni gras gris iberique jaune label limousin maison marine mi
  mignon nature noir orloff parmentier persille premiere pur raccourci rape remoulade rouge roule sale sec seche
  serrano superieur vinaigrette`);
const COUNTED = anyOf(`
  bouchee caille cassoulet cervelle chausson chips confiture coquelet cordon cornichon crepe croque escargot faisan
  feuillete friand huile lentille miel moutarde oeuf oignon os pied pigeon pizza pomme quiche sandwich sauce soupe
  tarte tourte`);

/** "De Bayonne" and "à l’ancienne" tell which kind, and never how much. */
const COMPLEMENT = String.raw`(?:d[eu]?|des|a|aux?|dans|pour|sans|et|of) (?:l[ae]? )?[a-z]+`;
const OF_WEIGHED_FOOD = new RegExp(String.raw`\b(?:${WEIGHED}|${QUALITY}|${COMPLEMENT})\b`, 'g');
const FOOD = new RegExp(String.raw`\b(?:${WEIGHED}|${COUNTED})\b`);

export const isWeighedFood = (name: string): boolean => !fold(name).replace(OF_WEIGHED_FOOD, '').trim();
export const namesFood = (name: string): boolean => FOOD.test(fold(name));
