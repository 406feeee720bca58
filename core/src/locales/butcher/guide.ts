import { defineText } from '../text.ts';

/** Also the source of docs/butchers-guide.md. Words between double stars are those of a screen. */
export const guideText = defineText({
  fr: {
    title: 'Guide du boucher',
    chapters: {
      setUp: {
        title: 'Bien démarrer',
        topics: [
          {
            name: 'Ouvrir sa boutique',
            text: 'L’onglet **Boutique** liste ce qui reste à faire : **Présenter la boutique**, **Indiquer les horaires**, **Ouvrir des créneaux**, **Ajouter des produits** et **Configurer les paiements**. Nous validons ensuite la boutique, et un e-mail vous annonce son ouverture. Imprimez alors l’affiche, dans **QR code et affiche**.',
          },
          {
            name: 'Horaires et créneaux',
            text: 'Dans **Boutique › Horaires d’ouverture**, touchez un jour, tapez ses heures (9 ou 930) et copiez-les sur d’autres jours. Pour une pause à midi, faites deux plages. **Créneaux › Remplir d’après les horaires** ouvre ensuite 4 commandes par demi-heure.',
          },
          {
            name: 'Fermer',
            text: 'Les congés vont dans **Créneaux › Fermetures**. Les commandes déjà prises pour ces jours y sont listées, et tiennent tant que vous ne les annulez pas. Pour un coup de feu, **Boutique › Mettre les commandes en pause** arrête les nouvelles.',
          },
          {
            name: 'L’équipe',
            text: 'Dans **Boutique › Équipe**, le responsable invite ses collègues par e-mail, 20 personnes au plus. Chacun accepte sous 14 jours, avec sa propre adresse. Tous s’occupent des commandes, des remboursements et du catalogue. La fiche, les horaires, les créneaux, l’équipe, les paiements et les recettes sont réservés au responsable.',
          },
          {
            name: 'Plusieurs appareils',
            text: 'Un même compte sert sur téléphone, tablette et ordinateur à la fois. Si deux personnes changent la même chose, la seconde voit ce que la première a enregistré avant de choisir.',
          },
        ],
      },
      board: {
        title: 'Le tableau des commandes',
        topics: [
          {
            name: 'La sonnerie',
            text: 'Laissez **Commandes** ouvert au comptoir. Dans un navigateur, touchez l’écran une fois pour qu’il puisse sonner. Il sonne toutes les 15 secondes, jusqu’à ce qu’on ouvre la commande ou qu’on touche **Tout vu**. Après 10 minutes, la boutique reçoit un e-mail. Avec l’application installée, un téléphone verrouillé sonne toutes les 2 minutes aux heures d’ouverture, sauf en mode silencieux. Vérifiez-le avec **Boutique › Tester la sonnerie**.',
          },
          {
            name: 'Un jour à la fois',
            text: 'Quand plusieurs jours ont des commandes, choisissez le jour en haut. Les commandes en retard ou non retirées et les messages à lire restent signalés, quel que soit le jour.',
          },
          {
            name: 'Chercher',
            text: 'Tapez un nom, un numéro de commande, un téléphone ou un code de retrait. Pour un rappel de produit, tapez son nom, puis choisissez **Produits** et deux dates : vous voyez qui en a commandé, et à qui il a été remis.',
          },
          {
            name: 'Une demande',
            text: '« Un déjeuner pour six » attend dans **Demandes**. Répondez par **Faire une proposition**, avec le catalogue ou des lignes libres, ou déclinez avec un motif. Sans réponse du client, la proposition expire après 48 heures.',
          },
          {
            name: 'Sans connexion',
            text: 'Le tableau reste lisible tel qu’il était. Les commandes prises au téléphone, les poids tapés et les portions cochées attendent sur l’appareil, puis partent seuls. Débiter et remettre demandent une connexion.',
          },
        ],
      },
      telephone: {
        title: 'Commandes par téléphone',
        topics: [
          {
            name: 'Le client',
            text: 'Touchez **Nouvelle commande**. Quelques lettres ou chiffres retrouvent un habitué, et proposent sa dernière commande aux prix du jour. S’il en a déjà une en cours, **Ouvrir cette commande** y mène. Pour un nouveau, le nom suffit. Le crayon corrige sa fiche, ou l’efface s’il le demande.',
          },
          {
            name: 'Les produits',
            text: 'Tapez quelques lettres ou le code, puis la quantité : 375, 375 g ou 1,2 kg. Un poids sans unité, sous 20, est en kilos. Tout autre texte fait une ligne libre, avec ou sans prix.',
          },
          {
            name: 'Le retrait',
            text: 'Choisissez un jour, jusqu’à un an, puis une heure, **Matin** ou **Après-midi**. Un créneau plein, un jour fermé ou un produit épuisé sont signalés, sans vous bloquer. **Autre appel** met la saisie de côté.',
          },
          {
            name: 'Ensuite',
            text: '**Modifier la commande** reste possible jusqu’à la remise, et la pesée est facultative. Elle se règle à votre caisse, et n’entre pas dans les recettes de l’application. Ce client ne reçoit aucun message, même si vous annulez : appelez-le.',
          },
        ],
      },
      preparing: {
        title: 'Découper et peser',
        topics: [
          {
            name: 'La liste',
            text: '**Commandes › Liste de découpe** (les ciseaux, sur un téléphone) totalise un jour par famille, colis compris, avec chaque portion sous son total. Touchez une portion pour la cocher sur tous les appareils. Si elle change ensuite, elle est à refaire. La liste et les étiquettes des sacs s’impriment ; la note pour l’équipe figure sur l’étiquette. Scannée sur le tableau, sur cette liste ou sur une autre commande, elle ouvre sa commande.',
          },
          {
            name: 'Les poids',
            text: 'Ouvrez la commande et tapez chaque poids, en grammes (520) ou en kilos (0,520). Le client peut la modifier ou l’annuler jusqu’au premier poids, ou jusqu’à **Commencer la préparation**. Une commande en ligne que personne n’a commencée est annulée 24 heures après son créneau.',
          },
          {
            name: 'L’étiquette de la balance',
            text: 'Scannez-la avec une douchette qui se comporte en clavier, ou touchez **Scanner une étiquette**. La première fois, recopiez le poids et le prix imprimés. Un code inconnu demande sa ligne, puis il est retenu. Plusieurs étiquettes s’additionnent. Si le code-barres porte un prix, le poids en est déduit : il n’est juste que si la balance a le même prix au kilo. Le réglage se refait dans **Boutique › Étiquettes de la balance**.',
          },
          {
            name: 'Il manque un morceau',
            text: '**Indisponible** le retire, et rappelle le souhait du client. Avec **Remplacer, ajouter ou réduire**, donner moins ne demande aucun accord. Un produit proche non plus, si le client l’a permis : 15 % plus cher au plus, sans allergène ni alcool en plus. Pour le reste, demandez son accord dans l’application, ou notez qu’il l’a donné de vive voix.',
          },
        ],
      },
      money: {
        title: 'Encaisser et remettre',
        topics: [
          {
            name: 'Débiter',
            text: 'La carte est réservée pour l’estimation plus 15 %. **Valider la pesée** annonce le montant, vérifie un poids qui ressemble à une faute de frappe, et peut marquer la commande prête du même geste. Les poids sont alors définitifs.',
          },
          {
            name: 'C’est plus lourd que prévu',
            text: 'Moins de 0,50 € au-delà de la réservation, la différence est offerte. Sinon, demandez le complément au client, offrez-le, ou laissez-le à régler en caisse, où le client peut encore le refuser.',
          },
          {
            name: 'Qui doit quoi',
            text: '**PAYÉ** : ne demandez rien. **À RÉGLER** : encaissez ce montant à votre caisse. **CARTE** ou **CARTE À DÉBITER** : rien n’est payé avant la pesée. L’application ne sait jamais ce que votre caisse a encaissé.',
          },
          {
            name: 'Remettre',
            text: 'Tapez le code de retrait dans la recherche, ou scannez-le sur l’écran du client, puis **Remettre la commande**. Si vous avez noté la place du sac, elle s’affiche. Le responsable peut permettre le retrait sans le code, dans **Boutique** : le client en est alors prévenu.',
          },
          {
            name: 'Personne n’est venu',
            text: 'Touchez **Relancer le client**. Dès le lendemain, **Classer non retirée** garde le paiement, et le code reste valable.',
          },
          {
            name: 'Rembourser',
            text: '**Rembourser le client** rend des articles ou un montant, et **Annuler la commande** rend tout. Le client lit votre motif. En cas d’abus, bloquez le client depuis sa commande.',
          },
          {
            name: 'La fin du mois',
            text: '**Boutique › Recettes** donne les encaissements par carte et les remboursements, par jour et par taux de TVA, sur un an au plus. L’argent compte le jour où il bouge, à l’heure de Paris, et la semaine commence le lundi. Un litige se déduit du net sans changer la TVA. **Exporter pour Excel (CSV)** donne à votre comptable une ligne par mouvement, avec son reçu ou son avoir.',
          },
        ],
      },
      catalog: {
        title: 'Le catalogue',
        topics: [
          {
            name: 'Quatre façons de vendre',
            text: '**Au poids** (500 g) et **À la pièce, pesé** (4 côtes) se paient au poids réel. **À prix fixe**, la pièce a son prix. Un colis se paie par personne. Les prix sont TTC et se tapent dans la liste. Les changer ne touche aucune commande déjà prise.',
          },
          {
            name: 'Familles et allergènes',
            text: 'Une famille (Bœuf, Traiteur) fait un titre sur votre page ; **Outils › Familles** (les trois points, sur un téléphone) les ordonne, les renomme et les réunit. Dans **Outils › Allergènes**, cochez les produits qui en contiennent, ou toute une famille sur sa première ligne, puis déclarez d’un geste que le reste de la famille n’en a pas d’autre.',
          },
          {
            name: 'Les réglages d’un produit',
            text: 'La portion habituelle est ce que le client obtient en l’ajoutant. **Boisson alcoolisée** lui fait déclarer 18 ans. **Plus de réglages** donne les choix sans supplément (épaisseur, sous vide), le code de la balance, un délai de 144 heures au plus et les jours de retrait.',
          },
          {
            name: 'Il n’y en a plus',
            text: 'Désactivez **Disponible** : le produit est épuisé jusqu’à minuit, et ses commandes en cours sont listées. Pour plus longtemps, ouvrez-le et désactivez **En vente**.',
          },
          {
            name: 'Votre tarif',
            text: '**Importer un tarif** lit un fichier Excel ou CSV, dont les titres deviennent vos familles. Les doutes viennent en premier, le crayon corrige une ligne, et rien n’est en vente avant votre accord. Pour changer beaucoup de produits, touchez **Outils › Exporter les produits**, modifiez le fichier sans toucher à sa dernière colonne, et importez-le. Les colis y sont aussi.',
          },
        ],
      },
      specialDays: {
        title: 'Noël et autres fêtes',
        topics: [
          {
            name: 'Les préparer',
            text: 'Dans **Créneaux › Jours spéciaux**, nommez-les, choisissez leurs dates et leurs horaires, et dites de quand à quand commander, jusqu’à 120 jours avant. Réservez-leur des produits, écartez-en d’autres, ou copiez ceux de l’an passé. Le même outil donne d’autres horaires à une seule date.',
          },
          {
            name: 'Limiter les quantités',
            text: '**Quantités limitées** vaut pour toutes ces dates (60 chapons). **Créneaux › Quantités par jour**, sous la semaine type, vaut pour chaque jour (12 poulets rôtis). Les commandes en ligne et par téléphone y puisent ensemble. Vous seuls pouvez dépasser la limite.',
          },
          {
            name: 'La carte',
            text: 'À plus de 7 jours, la carte est seulement enregistrée. Elle est réservée 3 jours avant le retrait, ou dès que vous validez la pesée. Si la banque refuse, le client est relancé chaque jour et la commande est signalée : attendez, annulez-la, ou laissez-la à régler en caisse. Si personne n’agit, elle est annulée un jour après son créneau.',
          },
          {
            name: 'Le jour venu',
            text: 'Depuis la liste de découpe, **Totaux par produit** dit quoi commander aux fournisseurs. La veille, touchez **De A à Z** et choisissez les jours à imprimer : si le réseau tombe, vous avez chaque client, la place de son sac et ce qu’il doit.',
          },
        ],
      },
    },
  },
  en: {
    title: 'The butcher’s guide',
    chapters: {
      setUp: {
        title: 'Setting up',
        topics: [
          {
            name: 'Opening a shop',
            text: 'Sign in with your e-mail address and choose **Register my shop**. The **Shop** tab lists what is left to do: **Describe the shop**, **Set the hours**, **Open pickup slots**, **Add products** and **Set up payments**. The service then reviews the shop, and mails you when it opens. Print the poster, under **QR code and poster**.',
          },
          {
            name: 'Hours and slots',
            text: 'Under **Shop › Opening hours**, tap a day, type its hours (9 or 930) and copy them to other days. A lunch break makes two periods. **Slots › Fill from the opening hours** then gives 4 orders every 30 minutes.',
          },
          {
            name: 'Closing',
            text: 'Holidays go under **Slots › Closed dates**. Orders already placed for those days are listed there, and stand unless you cancel them. In a rush, switch on **Shop › Pause new orders**.',
          },
          {
            name: 'The team',
            text: 'Under **Shop › Staff**, the owner invites colleagues by e-mail, up to 20 people. Each accepts within 14 days, with their own address. All of them handle orders, refunds and the catalog. The profile, hours, slots, team, payments and takings are the owner’s alone.',
          },
          {
            name: 'Several devices',
            text: 'One account works on any number of phones, tablets and computers. If two people change the same thing, the second sees what the first saved before choosing.',
          },
        ],
      },
      board: {
        title: 'The board',
        topics: [
          {
            name: 'The ring',
            text: 'Leave **Orders** open at the counter. In a browser, touch the screen once so that it may ring. It rings every 15 seconds until somebody opens the order or taps **All seen**. After 10 minutes the shop gets an e-mail. With the app installed, a locked phone rings every 2 minutes during opening hours, unless it is on silent. Check it with **Shop › Test the ring**.',
          },
          {
            name: 'One day at a time',
            text: 'When several days have orders, choose the day at the top. Late and uncollected orders, and unread messages, stay flagged whichever day shows.',
          },
          {
            name: 'Searching',
            text: 'Type a name, an order’s number, a phone number or a pickup code. For a recall, type the product’s name, then choose **Products** and two dates: you see who ordered it, and who was handed it.',
          },
          {
            name: 'A request',
            text: '“Sunday lunch for six” waits under **Requests**. **Make a proposal** from the catalog or from free lines, or reject it with a reason. Unanswered, a proposal lapses after 48 hours.',
          },
          {
            name: 'No connection',
            text: 'The board stays readable as it last was. Telephone orders, typed weights and ticked portions wait on the device, then go by themselves. Charging and handing over need a connection.',
          },
        ],
      },
      telephone: {
        title: 'Telephone orders',
        topics: [
          {
            name: 'The customer',
            text: 'Tap **New order**. A few letters or digits find a regular, and offer their last order at today’s prices. If they already have one to come, **Open that order** leads to it. A new one needs only a name. The pencil corrects a contact, or erases them if they ask.',
          },
          {
            name: 'The products',
            text: 'Type a few letters or the code, then the quantity: 375, 375 g or 1.2 kg. A bare weight under 20 is in kilos. Any other text makes a free line, with or without a price.',
          },
          {
            name: 'The pickup',
            text: 'Choose a day, up to a year ahead, then a time, **Morning** or **Afternoon**. A full slot, a closed day or a sold-out product is pointed out and never stops you. **Another call** sets the order aside.',
          },
          {
            name: 'Afterwards',
            text: 'You can **Change the order** until it is handed over, and weighing is optional. It is paid at your till, and is not in the app’s takings. This customer is sent nothing, even if you cancel: call them.',
          },
        ],
      },
      preparing: {
        title: 'Cutting and weighing',
        topics: [
          {
            name: 'The list',
            text: '**Orders › Cutting list** (the scissors, on a phone) totals a day by family, boxes included, with each portion under its total. Tap a portion to tick it off on every device. If it then changes, it is marked to cut again. The list and the bag tickets print, and a ticket shows the note for the team. Scanned on the board, on this list or on another order, a ticket opens its order.',
          },
          {
            name: 'Weights',
            text: 'Open the order and type each weight, in grams (520) or kilos (0.520). The customer can change or cancel it until its first weight, or until you tap **Start preparing**. An online order that nobody has started is cancelled 24 hours after its slot.',
          },
          {
            name: 'The scale’s label',
            text: 'Scan it with a handheld scanner that acts as a keyboard, or tap **Scan a label**. The first time, type the weight and the price printed on it. An unknown code asks for its line, and is remembered. Several labels add up. Where the barcode holds a price, the weight is worked out from it, and is right only if the scale has the same price per kilo. **Shop › Scale labels** sets it up again.',
          },
          {
            name: 'A cut is missing',
            text: '**Unavailable** leaves it out, and shows what the customer wished. Under **Replace, add or give fewer**, giving less needs no consent. Nor does a similar product, if the customer allowed that: at most 15% dearer, with no allergen or alcohol added. For anything else, ask in the app, or record that they agreed by telephone or at the counter.',
          },
        ],
      },
      money: {
        title: 'Charging and handing over',
        topics: [
          {
            name: 'Charging',
            text: 'The card is held for the estimate plus 15%. **Confirm the weights** names the amount, queries a weight that looks like a slip, and can mark the order ready in the same tap. The weights are then final.',
          },
          {
            name: 'Heavier than planned',
            text: 'Less than €0.50 over the hold, the difference is waived. Further over, ask the customer for the supplement, waive it, or leave it due at the till, where they can still refuse it.',
          },
          {
            name: 'Who owes what',
            text: '**PAID**: ask for nothing. **TO PAY**: take this amount at your till. **CARD** or **CARD TO CHARGE**: nothing is paid until you weigh. The app never learns what your till took.',
          },
          {
            name: 'Handing over',
            text: 'Type the pickup code in the search, or scan it from the customer’s screen, then **Hand over the order**. If you noted the bag’s place, it shows. Under **Shop**, the owner can allow handing over without the code, and the customer is then told.',
          },
          {
            name: 'Nobody came',
            text: '**Remind the customer**. From the next day, **Close as not collected** keeps the payment, and the code still works.',
          },
          {
            name: 'Refunding',
            text: '**Make a refund** gives back some items or an amount, and **Cancel the order** all of it. The customer reads your reason. A customer who abuses the shop can be blocked from their order.',
          },
          {
            name: 'Month end',
            text: '**Shop › Takings** gives card payments and refunds, by day and by VAT rate, over up to a year. Money counts on the Paris day that it moves, and weeks start on Monday. A dispute comes off the net and changes no VAT. **Export for Excel (CSV)** gives your accountant a row for each movement, with its receipt or credit note.',
          },
        ],
      },
      catalog: {
        title: 'The catalog',
        topics: [
          {
            name: 'Four ways to sell',
            text: '**By weight** (500 g) and **By the piece, weighed** (4 chops) are paid by the real weight. **At a fixed price**, each piece has its price. A box is paid per guest. Prices include VAT and can be typed in the list. A change never touches an order already placed.',
          },
          {
            name: 'Families and allergens',
            text: 'A family (Beef, Deli) is a heading on your page; **Tools › Families** (the three dots, on a phone) orders, renames and merges them. Under **Tools › Allergens**, tick the products that contain some, or a whole family on its first row, then declare in one tap that the rest of the family has no other.',
          },
          {
            name: 'A product’s settings',
            text: 'The usual portion is what the customer gets on adding it. **Alcoholic drink** has them declare that they are 18. **More settings** holds choices at no charge (thickness, vacuum pack), the scale’s code, a notice of up to 144 hours and the pickup weekdays.',
          },
          {
            name: 'Sold out',
            text: 'Switch **Available** off: the product is sold out until midnight, and its open orders are listed. For longer, open it and switch off **On sale**.',
          },
          {
            name: 'Your price list',
            text: '**Import a price list** reads an Excel or CSV file, whose headings become your families. Doubts come first, the pencil corrects a row, and nothing is on sale until you confirm. To change many products, tap **Tools › Export the products**, edit the file without touching its last column, and import it. Boxes are in it too.',
          },
        ],
      },
      specialDays: {
        title: 'Christmas and other holidays',
        topics: [
          {
            name: 'Planning them',
            text: 'Under **Slots › Special days**, name them, choose their dates and hours, and say from when and until when to order, up to 120 days before. Keep products for them, leave others out, or copy last year’s. The same tool gives a single date other hours.',
          },
          {
            name: 'Limiting quantities',
            text: '**Limited quantities** count over all those dates (60 capons). **Slots › Daily quantities**, under the usual week, count over each day (12 roast chickens). Online and telephone orders share them. Only the shop can go past a limit.',
          },
          {
            name: 'The card',
            text: 'More than 7 days ahead, the card is only saved. It is held 3 days before the pickup, or as soon as you confirm the weights. If the bank refuses, the customer is reminded daily and the order is flagged: wait, cancel it, or leave it due at the till. If nobody acts, it is cancelled a day after its slot.',
          },
          {
            name: 'On the day',
            text: 'From the cutting list, **Totals by product** says what to order from suppliers. The day before, tap **A to Z** and choose the days to print: if the network fails, you have each customer, their bag’s place and what they owe.',
          },
        ],
      },
    },
  },
});
