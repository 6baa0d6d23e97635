# An example college. Text is plain, or { en, es }. Dates and times are in the college's time zone.
name: Riverbend Online College
timeZone: America/Chicago
support:
  email: admissions@riverbend.example
  phone: (312) 555-0142
privacyUrl: https://riverbend.example/privacy

terms:
  - key: term-1
    name: { en: Winter 2030, es: Invierno 2030 }
    start: 2030-01-21
    end: 2030-03-15
  - key: term-2
    name: { en: Spring 2030, es: Primavera 2030 }
    start: 2030-03-18
    end: 2030-06-07
    # The last day to apply. Without it, applications close after `start`.
    applyBy: 2030-03-22
  - key: term-3
    name: { en: Fall 2030, es: Otoño 2030 }
    start: 2030-09-02
    end: 2030-11-22

holidays:
  - name: { en: Founders' Day, es: Día de la Fundación }
    date: 2030-03-04
  - name: { en: Midterm break, es: Descanso de mitad de periodo }
    date: 2030-04-22
    until: 2030-04-26

programs:
  - key: business
    name: { en: Business Administration, es: Administración de Empresas }
    degree: { en: Associate of Arts, es: Asociado en Artes }
    description:
      en: Learn to run a team, a budget or a business of your own.
      es: Aprende a dirigir un equipo, un presupuesto o tu propio negocio.
    tuition: 4000
    documents: &documents
      - type: photo_id
        label: { en: Photo ID, es: Identificación con foto }
        guidance:
          en: Front and back of a current ID, on a dark surface, with no glare.
          es: Frente y reverso de una identificación vigente, sobre fondo oscuro y sin reflejos.
      - type: transcript
        label: { en: Transcript or GED, es: Certificado de estudios o GED }
        guidance:
          en: Every page, flat, with all four corners.
          es: Todas las páginas, planas y con las cuatro esquinas.
      - type: residency
        label: { en: Proof of residency, es: Comprobante de domicilio }
        guidance:
          en: A bill, lease or bank letter from the last 90 days, with your name and address.
          es: Un recibo, contrato o carta del banco de los últimos 90 días, con tu nombre y dirección.
      - type: aid_summary
        label: { en: Aid summary, es: Resumen de ayuda }
        guidance:
          en: The summary you got after filing your aid application. The PDF is best.
          es: El resumen que recibiste al pedir la ayuda financiera. Lo mejor es el PDF.
      - type: agreement
        label: { en: Student agreement, es: Acuerdo estudiantil }
        guidance:
          en: The last page, signed and dated.
          es: La última página, con firma y fecha.
      - type: military
        label: { en: Military service record, es: Constancia de servicio militar }
        guidance:
          en: Only if you served. It can earn you credit and benefits.
          es: Solo si prestaste servicio. Puede darte créditos y beneficios.
        required: false
    courses:
      - code: MAT 110
        title: &algebra { en: College Algebra, es: Álgebra Universitaria }
        term: term-1
        instructor: astrid@riverbend.example
        meetings:
          - { days: [tue, thu], start: 14:00, end: 15:15 }
      - code: ENG 101
        title: &composition { en: English Composition, es: Redacción en Inglés }
        term: term-1
        instructor: marcus@riverbend.example
        meetings:
          - { days: [mon, wed], start: 10:00, end: 11:15 }
      - code: MAT 110
        title: *algebra
        term: term-2
        instructor: astrid@riverbend.example
        meetings:
          - { days: [tue, thu], start: 14:00, end: 15:15 }
      - code: ENG 101
        title: *composition
        term: term-2
        instructor: marcus@riverbend.example
        meetings:
          - { days: [mon, wed], start: 10:00, end: 11:15 }
  - key: technology
    name: { en: Information Technology, es: Tecnología de la Información }
    degree: { en: Associate of Science, es: Asociado en Ciencias }
    description:
      en: Get ready for a first job in support, networks or software.
      es: Prepárate para tu primer empleo en soporte, redes o software.
    tuition: 4200
    documents: *documents
    courses:
      - code: CIS 120
        title: { en: Computing Foundations, es: Fundamentos de Computación }
        term: term-2
        instructor: astrid@riverbend.example
        meetings:
          - { days: [mon, wed], start: 18:00, end: 19:15 }

# An item with `document` is done when that document is sent. Others are ticked by hand.
aidChecklist:
  - key: aid-application
    title: { en: File your aid application, es: Presenta tu solicitud de ayuda }
  - key: aid-summary
    title: { en: Aid application summary, es: Resumen de tu solicitud de ayuda }
    document: aid_summary
  - key: award-letter
    title: { en: Read your award letter, es: Lee tu carta de ayuda }

# Orientation is for the term's confirmed students; a live session is for all its applicants.
sessions:
  - key: orientation-1
    kind: orientation
    title: &orientation { en: Orientation, es: Orientación }
    term: term-1
    host: dana@riverbend.example
    date: 2030-01-17
    start: 18:00
    end: 19:00
  - key: aid-questions
    kind: live
    title: { en: 'Aid questions, live', es: 'Dudas sobre la ayuda, en vivo' }
    note:
      en: Bring any question about paying for college.
      es: Trae cualquier duda sobre cómo pagar tus estudios.
    term: term-2
    host: dana@riverbend.example
    date: 2030-02-26
    start: 17:00
    end: 17:45
  - key: orientation-2
    kind: orientation
    title: *orientation
    term: term-2
    host: dana@riverbend.example
    date: 2030-03-14
    start: 18:00
    end: 19:00

# `item` names the document type, aid checklist key or course code. The default time is 23:59.
deadlines:
  - key: aid-application
    title: { en: File your aid application, es: Presenta tu solicitud de ayuda }
    term: term-2
    task: aid
    item: aid-application
    date: 2030-02-23
  - key: residency
    title: { en: Proof of residency, es: Comprobante de domicilio }
    term: term-2
    task: document
    item: residency
    date: 2030-02-22
  - key: photo-id
    title: { en: Photo ID, es: Identificación con foto }
    term: term-2
    task: document
    item: photo_id
    date: 2030-02-26
  - key: transcript
    title: { en: Transcript or GED, es: Certificado de estudios o GED }
    term: term-2
    task: document
    item: transcript
    date: 2030-03-01
  - key: application
    title: { en: Submit your application, es: Envía tu solicitud }
    term: term-2
    task: application
    date: 2030-03-03
  - key: award-letter
    title: { en: Read your award letter, es: Lee tu carta de ayuda }
    term: term-2
    task: aid
    item: award-letter
    date: 2030-03-06
  - key: enrollment
    title: { en: Confirm your enrollment, es: Confirma tu inscripción }
    term: term-2
    task: enrollment
    date: 2030-03-11
  - key: quiz-2
    title: { en: Quiz 2, es: Prueba 2 }
    term: term-1
    program: business
    task: course
    item: MAT 110
    date: 2030-02-25
  - key: essay-2
    title: { en: Essay 2, es: Ensayo 2 }
    term: term-1
    program: business
    task: course
    item: ENG 101
    date: 2030-03-07
    time: 17:00
