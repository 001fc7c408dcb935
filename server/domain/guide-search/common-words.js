const splitWords = (text) => text.trim().split(/\s+/);

/** Function words and conversational filler. They are neither indexed nor searched. */
export const STOP_WORDS = splitWords(`
  a about actually after again all also am an and another any anybody anyone anything anyway are as
  at be because been before being both but by can could did do does doing done dont each either else
  even ever every exactly for from further get gets getting got gonna gotta guys had has have having
  he hello her here hey hi him his how i idk if im in into is it its itself ive just kindly let lets
  many may me might mine much must my myself now of oh ok okay on once one ones onto or other our
  own per please pls plz quick really shall she should so some somebody someone something still such
  than thank thanks that thats the their them then there theres these they thing things this those
  thru through till to too u um until upon ur us very via vs was we were what whats when whenever where
  wheres whether which while who whom why will with would yeah yes yet you your
`);

/** Words that are indexed but have a low query weight, because they do not identify a subject. */
export const GENERIC_WORDS = splitWords(`
  able acceptable allow allowed already always appear available away back bad best better big bring
  call case cause change check choose come correct correctly deal define describe detail different
  down enough expect explain far feature find fine first fix function give go goes good guide handle
  happen help hook idea info information instead issue job keep kind know land last leave less like
  list little long look lot make matter mean meant method more most need new next no normal not off
  often only option out over perform pick possible problem procedure process proper properly provide
  purpose put question read ready recommend require right run safe same say see seem select set show
  sit solve sort spec start stay step suppose sure take tell think time today try turn type
  typical under understand up use usual usually view want way well without work wrong
`);

/**
 * Common words that a technician may use and a guide may happen to lack. Their absence is weak
 * evidence, whereas an absent "humidifier" or "warranty" shows that the guide cannot answer.
 */
export const EVERYDAY_WORDS = splitWords(`
  above accept access accidentally achieve across act add advice afterwards ago ahead almost alone
  along alright although amount anymore anywhere apart apply approximately around arrive ask assume
  attempt automatically avoid bare basic become begin behind believe below beside between bit boss
  bother brand bump broke came care carry catch certain chance click close complain complete confused
  consider constantly continue count couple create current currently customer cut day decide default
  degree depend determine difference difficult directly double drop due during early easy effect end
  ensure enter entire error eventually everything everywhere exact example exist existing expected
  extra face fact fail fall fast feel felt few figure finish follow force forget forgot found free
  front full gave general given going gone grab great guess guy half hand hard hear heard held high
  hit hold hookup hour huge ideal identify immediately important include increase initial inside
  instruction keeps kept kick knew large late later learn least left length let likely live lose lost low
  made main manage manually maybe mention mess middle mind minute miss mode moment morning move
  multiple near nearby necessary needed neither never nice night none normally nothing notice number
  obtain occur old operate opposite order original otherwise outside owner part particular pass past
  people perfect person plain plan plenty point prefer prepare present press pretty prevent previous
  probably pull push quickly quite ran random rather reach real reason receive regular related remain
  remember report request rest result rid rough rule said sat saw second seen send sent separate
  setup several short side simple since single site situation slow small soon sound special specific
  stand standard state status steady stick stop straight strange strength stuck stuff suddenly suggest suit
  support switch system talk tech term threw throw tie tiny tip together told took top toss total
  totally touch toward trigger tuck trouble troubleshoot twice unable unit unless upper value various
  wait walk wanna watch weird went whatever whole within wonder worry worth write
`);
